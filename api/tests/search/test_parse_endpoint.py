import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.records import insert_place, insert_route

WORDS = """
    laavu ei ilman no not without koiria dogs firewood polttopuita ja or near lähellä Kuopio Kuopion
    Lahden rannalla beach water 10 km ² within trail ski kielletty Mordor , . - with me hirsilaavu
""".split()  # noqa: SIM905


def parse(client, text, language="en"):
    response = client.post("/search/parse", json={"text": text, "language": language})
    assert response.status_code == 200
    return response.json()


def test_returns_filters_and_unknown_words(client):
    result = parse(client, "cosy lean-to by a lake near Kuopio")

    assert result == {
        "filters": {
            "categories": ["lean_to"],
            "routeTypes": [],
            "attributes": ["nearWater"],
            "near": {
                "name": "Kuopio",
                "kind": "municipality",
                "municipalityName": None,
                "region": "North Savo",
                "lat": 62.8924,
                "lon": 27.677,
                "radiusKm": 25,
            },
            "nearUserLocation": False,
            "radiusKm": 25,
        },
        "keywords": None,
        "unknownWords": ["cosy"],
        "locationCandidates": [],
        "unresolvedLocation": None,
    }


def test_offers_the_alternatives_of_an_ambiguous_name(client):
    candidates = parse(client, "laavu Pyhäjärvellä")["locationCandidates"]

    assert [(item["kind"], item["region"]) for item in candidates] == [
        ("municipality", "North Ostrobothnia"),
        ("lake", "Satakunta"),
        ("lake", "Pirkanmaa"),
        ("lake", "North Karelia"),
    ]


def test_a_municipality_selects_among_namesakes(client):
    assert parse(client, "Pyhäjärvi, Kitee")["filters"]["near"]["region"] == "North Karelia"


def test_names_a_location_that_is_not_found(client):
    assert parse(client, "sauna near Minas Tirith")["unresolvedLocation"] == "Minas Tirith"


def test_suggests_a_location_for_a_misspelt_name(client):
    result = parse(client, "sauna near Kuopoi")

    assert result["filters"]["near"] is None
    assert [item["name"] for item in result["locationCandidates"]] == ["Kuopio"]


@pytest.mark.parametrize(
    ("text", "expected_keywords", "expected_categories"),
    [
        ("Niittylahden laavu", "Niittylahden laavu", []),
        ("niitylahden laavu", "niitylahden laavu", []),
        ("Niittylahden laavulle", "Niittylahden", ["lean_to"]),
        ("Niittylahden laavu Kuopion lähellä", "Niittylahden laavu", []),
        ("Kolin laavu", "Kolin laavu", []),
        ("karhunpolku", "karhunpolku", []),
        ("Kolin laavut", None, ["lean_to"]),
        ("laavu", None, ["lean_to"]),
        ("Vanha laavu Kuopiossa", None, ["lean_to"]),
    ],
)
def test_recognizes_the_name_of_a_record(
    client, session, text, expected_keywords, expected_categories
):
    for name in ("Niittylahden laavu", "Kolin laavu", "Laavu", "Vanha laavu"):
        insert_place(session, name=name)
    insert_route(session, name="Karhunpolku")

    result = parse(client, text)

    assert result["keywords"] == expected_keywords
    assert result["filters"]["categories"] == expected_categories


@pytest.mark.parametrize("text", ["", "   ", "🏕️🔥", "%", '"', "'; DROP TABLE places; --", "ͅ ﷺ"])
def test_finds_no_filter_in_meaningless_text(client, text):
    filters = parse(client, text)["filters"]

    assert (filters["categories"], filters["attributes"], filters["near"]) == ([], [], None)


@pytest.mark.parametrize("text", ["a" * 301, "laa\0vu", None])
def test_refuses_unusable_text(client, text):
    assert client.post("/search/parse", json={"text": text}).status_code == 422


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture], max_examples=150)
@given(
    st.lists(st.sampled_from(WORDS), max_size=20).map(" ".join)
    | st.text(st.characters(min_codepoint=1, codec="utf-8"), max_size=300)
)
def test_answers_any_text(client, text):
    assert client.post("/search/parse", json={"text": text}).status_code == 200
