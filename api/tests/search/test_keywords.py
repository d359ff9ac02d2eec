import pytest

from tests.support.records import insert_place, insert_route


def find_names(client, q, path="/places"):
    return [item["name"] for item in client.get(path, params={"q": q}).json()["items"]]


@pytest.mark.parametrize(
    "q",
    [
        "MÄNTYLAMMEN LAAVU",
        "mantylammen",
        "Ma\u0308ntylammen",
        "laavu mänty",
        "lammen",
        "mäntylamen laavu",
        "mäntylmamen",
        "mäntylammem laavu",
        "mäntylammen lavu",
        "mäntyllammen lavu",
    ],
)
def test_tolerates_case_diacritics_word_order_and_a_typo(client, session, q):
    insert_place(session, name="Mäntylammen laavu")
    insert_place(session, name="Kivijärven laavu")

    assert find_names(client, q) == ["Mäntylammen laavu"]


def test_lists_the_exact_name_first(client, session):
    for name in ("Ylä-Niittylahden laavu", "Niittylahden laavu 2", "Niittylahden laavu"):
        insert_place(session, name=name)

    assert find_names(client, "niittylahden laavu") == [
        "Niittylahden laavu",
        "Niittylahden laavu 2",
        "Ylä-Niittylahden laavu",
    ]


def test_leaves_out_near_misses_when_the_words_match(client, session):
    insert_place(session, name="Mustalammen laavu")
    insert_place(session, name="Mustalammin laavu")

    assert find_names(client, "mustalammen") == ["Mustalammen laavu"]


def test_finds_a_place_by_its_corrected_name(client, session):
    place = insert_place(session, name="Laavu")
    place.name = "Hanhilammen laavu"
    session.commit()

    assert find_names(client, "hanhilammen") == ["Hanhilammen laavu"]


def test_finds_a_route(client, session):
    insert_route(session, name="Pieni Karhunkierros")

    assert find_names(client, "karhunkieros", "/routes") == ["Pieni Karhunkierros"]


@pytest.mark.parametrize("q", ["%", "_", "\\", "🏕️", '"{}"', "' OR 1=1 --", "x" * 300])
def test_matches_nothing_for_wildcards_and_fragments(client, session, q):
    insert_place(session)

    assert find_names(client, q) == []
