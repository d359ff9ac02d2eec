import httpx
import pytest
from rich.progress import Progress

from tests.importers.lipas.registry import (
    BASE_URL,
    Registry,
    build_line,
    build_location,
    build_site,
)
from tests.importers.support import build_square
from tuvalle.importers.download import Downloader
from tuvalle.importers.lipas.source import LipasSource
from tuvalle.importers.records import PlaceRecord, SkippedRecord


def read_registry(*sites, locations=()):
    registry = Registry()
    registry.sites, registry.locations = sites, locations
    with httpx.Client(transport=httpx.MockTransport(registry.respond)) as client:
        return list(LipasSource(Downloader(client), BASE_URL).read_records(Progress(disable=True)))


def test_converts_a_shelter_without_its_contact_details():
    site = build_site(
        name=" Niittylahden laavu ",
        status="out-of-service-temporarily",
        comment="Ei puuhuoltoa. Lisätiedot: info@example.fi",
        email="info@example.fi",
        properties={"free-use?": True},
    )

    assert read_registry(site) == [
        PlaceRecord(
            source_id="1",
            name="Niittylahden laavu",
            category="lean_to",
            lat=60.3,
            lon=24.49,
            firewood=False,
            free=True,
            description="Ei puuhuoltoa.",
            temporarily_closed=True,
            municipality_name="Vihti",
        )
    ]


@pytest.mark.parametrize(
    ("type_code", "fields", "expected_category"),
    [
        (301, {"name": "Kotalankylän grillikatos"}, "campfire"),
        (301, {"name": "Kirkkokivi"}, "lean_to"),
        (301, {"name": "Kirkkokivi", "comment": "Kota, käymälä ja laavu"}, "kota"),
        (206, {"name": "Kirkkokivi", "comment": "Kota on 2 km päässä"}, "campfire"),
        (302, {"name": "Kirkkokivi"}, "wilderness_hut"),
        (202, {"name": "Hiekan karavaanarialue"}, "caravan_area"),
        (207, {"properties": {"parking-place?": True}}, "parking"),
        (1130, {}, "outdoor_gym"),
        (1180, {}, "disc_golf"),
        (3220, {}, "beach"),
    ],
)
def test_classifies_a_site(type_code, fields, expected_category):
    [place] = read_registry(build_site(type_code=type_code, **fields))

    assert place.category == expected_category


@pytest.mark.parametrize(
    "site",
    [
        build_site(type_code=202, name="Leirikeskus", comment="Ei matkailuautoja."),
        build_site(type_code=207),
        build_site(status="planned"),
    ],
)
def test_skips_a_site_that_is_not_on_our_map(site):
    [record] = read_registry(site)

    assert isinstance(record, SkippedRecord)
    assert record.retained_source_id is None


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": "Suvannon autiotupa"}, ("open", True)),
        ({"name": "Suvannon varaustupa"}, ("reservation", None)),
        ({"name": "Suvannon päivätupa"}, ("day_use", False)),
        ({"name": "Suvannon autiotupa", "comment": "Tupa on lukossa."}, ("reservation", None)),
        ({"name": "Suvannon tupa"}, (None, None)),
    ],
)
def test_only_an_open_hut_reads_as_open(fields, expected):
    [place] = read_registry(build_site(type_code=302, **fields))

    assert (place.access_type, place.overnight) == expected


def test_ignores_a_draft_activity():
    activity = {"status": "draft", "description-short": {"fi": "Polttopuut: on"}}

    [place] = read_registry(build_site(activities={"outdoor-recreation-facilities": activity}))

    assert (place.description, place.firewood) == (None, None)


def test_park_has_an_outline_and_its_structured_rules():
    polygon = {"type": "Polygon", "coordinates": [build_square(25, 62, 0.1)]}
    activity = {"rules-structured": {"common-rules": ["keep-pets-leashed-poop-ok"]}}

    [park] = read_registry(
        build_site(1, 111, [polygon], activities={"outdoor-recreation-areas": activity})
    )

    assert (park.outline.bounds, park.dogs_allowed) == ((25, 62, 25.1, 62.1), True)


@pytest.mark.parametrize(
    ("properties", "expected"),
    [
        ({"lit-route-length-km": 2.4}, (True, 2400)),
        ({"lit-route-length-km": 0}, (False, 0)),
        ({}, (None, None)),
    ],
)
def test_ski_track_is_lit_by_its_lit_length(properties, expected):
    [route] = read_registry(build_site(1, 4402, [build_line(62)], properties=properties))

    assert (route.lit, route.lit_length_m) == expected


def test_named_sub_route_becomes_a_route_of_its_features():
    sub_routes = [
        {"id": "short", "route-name": {"fi": "Pikkukierros"}, "fids": ["f1"]},
        {"id": "whole", "route-name": {"fi": "Koko reitti"}, "fids": ["f0", "f1"]},
        {"id": "nameless", "fids": ["f0"]},
    ]
    activities = {"outdoor-recreation-routes": {"routes": sub_routes}}

    _, sub_route = read_registry(
        build_site(1, 4405, [build_line(62), build_line(63)], activities=activities)
    )

    assert (sub_route.source_id, sub_route.name) == ("1/short", "Pikkukierros")
    assert [part[0].tolist() for part in sub_route.parts] == [[25, 63, 80]]


def test_nameless_rental_sauna_is_named_and_reservable():
    [place] = read_registry(locations=[build_location("sauna-rental", **{"accessible?": True})])

    assert (place.name, place.category) == ("Vuokrasauna", "sauna")
    assert (place.access_type, place.wheelchair) == ("reservation", True)


def test_swedish_name_is_read_from_the_se_key():
    [place] = read_registry(locations=[build_location("parking-spot", name={"se": "Parkering"})])

    assert (place.name, place.category) == ("Parkering", "parking")
