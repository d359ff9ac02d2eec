from collections import Counter

import pytest
from sqlalchemy import func, select

from tuvalle.search.bundled_names import load_bundled_names
from tuvalle.search.models import Location
from tuvalle.search.municipalities import load_municipality_names


def get_names(client, q, **parameters):
    items = client.get("/geocode", params={"q": q, **parameters}).json()["items"]
    return [item["name"] for item in items]


def test_bundles_every_municipality_and_national_park(session):
    counts = Counter(session.scalars(select(Location.kind)))

    assert (counts["municipality"], counts["national_park"]) == (308, 41)


def test_loading_the_bundled_names_again_adds_nothing(engine):
    with engine.begin() as connection:
        count_before = connection.scalar(select(func.count(Location.id)))
        load_bundled_names(connection)

        assert connection.scalar(select(func.count(Location.id))) == count_before


def test_maps_municipality_codes_to_names():
    assert load_municipality_names()[927] == "Vihti"


def test_returns_the_position_and_region(client):
    [item] = client.get("/geocode?q=Nuuksio&language=en").json()["items"]

    assert (item["lat"], item["lon"], item["region"]) == (60.3, 24.56, "Uusimaa")


def test_completes_a_prefix_with_municipalities_first(client):
    assert get_names(client, "nu") == ["Nurmes", "Nurmijärvi", "Nuuksio", "Nummela", "Nuorgam"]


def test_lists_an_exact_name_before_longer_ones(client):
    assert get_names(client, "Pyhä")[0] == "Pyhä"


def test_resolves_an_inflected_name(client):
    assert get_names(client, "Lahdessa") == ["Lahti"]


def test_answers_with_swedish_names_in_swedish(client):
    assert get_names(client, "Turku", language="sv") == ["Åbo"]


@pytest.mark.parametrize("q", ["", " ", "%", "_", "🏕️", "'; DROP TABLE locations; --"])
def test_finds_nothing_for_text_without_a_name(client, q):
    assert get_names(client, q) == []


@pytest.mark.parametrize("q", ["a" * 301, "Kuo\0pio"])
def test_refuses_unusable_text(client, q):
    assert client.get("/geocode", params={"q": q}).status_code == 422
