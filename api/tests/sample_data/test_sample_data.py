from random import Random

import pytest
from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from dev.databases import create_migrated_database
from dev.sample_data.loader import load_sample_data
from dev.sample_data.names import generate_genitive_name
from tests.support.records import insert_place
from tuvalle.coordinates import Position
from tuvalle.database import create_database_engine
from tuvalle.directions.service import DirectionsPlanner
from tuvalle.places.models import Place
from tuvalle.routes.models import Route


@pytest.fixture(scope="module")
def sample_session():
    with create_migrated_database() as database_url:
        engine = create_database_engine(database_url)
        load_sample_data(engine, place_count=3000, route_count=120)
        with Session(engine) as session:
            yield session
        engine.dispose()


def test_every_category_that_is_not_a_route_has_places(sample_session):
    assert sample_session.scalar(select(func.count(Place.category.distinct()))) == 11


@pytest.mark.parametrize(
    ("name", "topology", "branch_count", "has_elevation"),
    [
        ("Kuukkelin taival", "line", 0, True),
        ("Helmipöllön kierros", "loop", 0, True),
        ("Riekon polku", "line", 2, True),
        ("Ahman retkeilyreitti", "sections", 0, True),
        ("Majavan polut", "network", 0, True),
        ("Tilhen luontopolku", "loop", 0, False),
    ],
)
def test_each_shape_has_a_named_route(sample_session, name, topology, branch_count, has_elevation):
    route = sample_session.scalars(select(Route).filter_by(name=name)).one()

    assert (route.topology, route.branch_count) == (topology, branch_count)
    assert (route.ascent_m is not None) == has_elevation


def test_no_place_is_in_water(sample_session):
    count_in_water = text("""
        SELECT count(*) FROM places JOIN water_areas
        ON ST_Intersects(geometry, ST_Transform(position::geometry, 3067))
    """)

    assert sample_session.scalar(count_in_water) == 0


def test_roads_lead_from_the_southernmost_place_to_the_northernmost(sample_session):
    south, *_, north = sample_session.execute(select(Place.lat, Place.lon).order_by(Place.lat))

    directions = DirectionsPlanner().plan_trip(sample_session, Position(*south), Position(*north))

    assert directions.distance_m > 1_000_000


def test_database_with_real_data_is_left_alone(engine, session):
    insert_place(session)

    assert load_sample_data(engine) is False
    assert session.scalar(select(func.count(Place.id))) == 1


def test_repeated_vowel_in_a_name_gets_a_hyphen():
    random = Random(1)
    names = {generate_genitive_name(random, northing_m=6_700_000) for _ in range(20_000)}

    assert {"Haapa-ahon", "Kivimäen"} <= names
    assert "Haapaahon" not in names
