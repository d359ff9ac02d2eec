"""Generates the sample data and writes it through the importers."""

from itertools import chain

import numpy as np
from numpy.random import Generator
from sqlalchemy import Engine, exists, or_, select

from dev.sample_data.basemap import Basemap
from dev.sample_data.place_profiles import PLACE_PROFILES
from dev.sample_data.places import Sites, generate_places, generate_sites
from dev.sample_data.roads import add_forest_roads, generate_roads
from dev.sample_data.route_examples import insert_route_examples
from dev.sample_data.routes import generate_routes
from tuvalle.directions.models import RoadGraph
from tuvalle.directions.roads import RoadNetwork
from tuvalle.directions.storage import replace_road_graph
from tuvalle.importers.records import ProviderRecord
from tuvalle.importers.service import import_records
from tuvalle.importers.water import import_water
from tuvalle.places.enums import Category, Source
from tuvalle.places.models import Place, Provider
from tuvalle.projection import Points

SEED = 1917
# Parking areas are among these, and over 40,000 places of the map's categories remain.
DEFAULT_PLACE_COUNT = 45_000
DEFAULT_ROUTE_COUNT = 3000
JUNCTION_COUNT = 18_000
ROAD_VERTEX_COUNT = 20
ACCESS_POINT_SHARE = 0.3
PROVIDER = ProviderRecord("sample", Source.REGISTRY, credit="Tuvalle", is_sample=True)


def load_sample_data(
    engine: Engine, place_count: int = DEFAULT_PLACE_COUNT, route_count: int = DEFAULT_ROUTE_COUNT
) -> bool:
    """Fill an empty database and return True. A database that holds data is left as it is."""
    with engine.connect() as connection:
        has_data = or_(
            exists(Place.id),
            exists().where(~Provider.is_sample),
            exists().where(~RoadGraph.is_sample),
        )
        if connection.scalar(select(has_data)):
            return False

    rng = np.random.default_rng(SEED)
    basemap = Basemap()
    routes, route_sites = generate_routes(rng, basemap, route_count)
    insert_route_examples(basemap, routes)
    sites = generate_sites(rng, basemap, place_count, route_sites)
    network, access_points = generate_access(rng, basemap, sites)

    # Places come last: an interrupted load then leaves a database that the next run completes.
    import_water(engine, PROVIDER, "basemap", basemap.water_polygons)
    with engine.begin() as connection:
        replace_road_graph(connection, network, is_sample=True)
    places = generate_places(rng, basemap, sites, access_points)
    import_records(engine, PROVIDER, chain(places, routes))
    return True


def generate_access(rng: Generator, basemap: Basemap, sites: Sites) -> tuple[RoadNetwork, Points]:
    """Return the roads, and each site's access point or NaN. Parking areas get a road each."""
    is_parking = np.array(sites.categories) == Category.PARKING
    has_road = is_parking | (rng.random(len(is_parking)) < ACCESS_POINT_SHARE)
    max_walks_m = np.array([PLACE_PROFILES[category].max_walk_m for category in sites.categories])
    walks_m = max_walks_m * rng.uniform(0.2, 1, len(max_walks_m))
    network = generate_roads(rng, basemap, JUNCTION_COUNT, ROAD_VERTEX_COUNT)
    access_points = np.full_like(sites.points, np.nan)
    network, access_points[has_road] = add_forest_roads(
        rng, basemap, network, sites.points[has_road], walks_m[has_road]
    )
    access_points[is_parking] = np.nan
    return network, access_points
