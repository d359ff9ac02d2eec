"""A connected road network: local roads between random junctions, some promoted to highways."""

from random import Random

import numpy as np
from numpy.random import Generator
from scipy.sparse import coo_array, csr_array
from scipy.sparse.csgraph import dijkstra, minimum_spanning_tree
from scipy.spatial import Delaunay, KDTree

from dev.sample_data.basemap import Basemap
from dev.sample_data.names import generate_genitive_name
from dev.sample_data.shapes import connect_points
from tuvalle.directions.roads import Road, RoadClass, RoadNetwork
from tuvalle.projection import Indices, Mask, Points

# The share of dry links that are built although the network is connected without them.
REDUNDANT_LINK_SHARE = 0.55
FOREST_ROAD_SHARE = 0.3
MAX_LINK_LENGTH_M = 40_000
MAX_BRIDGE_LENGTH_M = 2000
FERRY_COST_FACTOR = 30
JUNCTIONS_PER_VILLAGE = 120
FERRY = Road(RoadClass.FERRY, speed_kmh=15, delay_s=600)
FOREST_ROAD = Road(RoadClass.FOREST_ROAD, speed_kmh=25)


def generate_roads(
    rng: Generator, basemap: Basemap, junction_count: int, vertex_count: int
) -> RoadNetwork:
    """Return about 1.7 roads per junction, each of `vertex_count` vertices."""
    junctions = np.concatenate(
        [basemap.town_points, basemap.sample_land(rng, junction_count, (0.2, 0.15, 0.65))]
    )
    links = find_candidate_links(junctions)
    lines = connect_points(rng, junctions[links[:, 0]], junctions[links[:, 1]], vertex_count)
    lengths_m = np.linalg.norm(lines[:, -1] - lines[:, 0], axis=1)
    water_lengths_m = lengths_m * (~basemap.is_on_land(lines[:, 1:-1])).mean(axis=1)
    costs = lengths_m + water_lengths_m * FERRY_COST_FACTOR

    is_built = (water_lengths_m == 0) & (rng.random(len(links)) < REDUNDANT_LINK_SHARE)
    tree = minimum_spanning_tree(build_link_matrix(links, costs, len(junctions)))
    is_built |= (tree + tree.T)[links[:, 0], links[:, 1]] > 0

    random = Random(rng.random())
    roads = [generate_local_road(random, northing) for northing in lines[:, 0, 1].tolist()]
    for highway, hubs in select_hubs(rng, basemap, len(junctions)):
        for link_indices in connect_hubs(links, costs, hubs, len(junctions)):
            name = generate_genitive_name(random, lines[link_indices[0], 0, 1])
            road = highway._replace(name=f"{name}tie", number=draw_number(random, highway))
            is_built[link_indices] = True
            for index in link_indices:
                roads[index] = road
    for ferry_index in np.flatnonzero(water_lengths_m > MAX_BRIDGE_LENGTH_M):
        roads[ferry_index] = FERRY
    return build_network([roads[index] for index in np.flatnonzero(is_built)], lines[is_built])


def build_network(roads: list[Road], lines: Points) -> RoadNetwork:
    road_indices = np.repeat(np.arange(len(lines)), lines.shape[1])
    return RoadNetwork(roads, lines.reshape(-1, 2), road_indices, barriers=np.empty((0, 2)))


def find_candidate_links(junctions: Points) -> Indices:
    """Return the pairs of neighbouring junctions, each with the lower index first."""
    offsets, neighbours = Delaunay(junctions - junctions.mean(axis=0)).vertex_neighbor_vertices
    links = np.column_stack([np.repeat(np.arange(len(junctions)), np.diff(offsets)), neighbours])
    lengths_m = np.linalg.norm(junctions[links[:, 0]] - junctions[links[:, 1]], axis=1)
    kept_links: Indices = links[(links[:, 0] < links[:, 1]) & (lengths_m < MAX_LINK_LENGTH_M)]
    return kept_links


def build_link_matrix(links: Indices, values: Points | Indices, junction_count: int) -> csr_array:
    return coo_array((values, links.T), shape=(junction_count, junction_count)).tocsr()


def generate_local_road(random: Random, northing_m: float) -> Road:
    if random.random() < FOREST_ROAD_SHARE:
        return FOREST_ROAD
    return Road(RoadClass.LOCAL_ROAD, 45, f"{generate_genitive_name(random, northing_m)}tie")


def select_hubs(
    rng: Generator, basemap: Basemap, junction_count: int
) -> list[tuple[Road, Indices]]:
    """Return each kind of highway with the junctions that it connects, the least kind first."""
    town_count = len(basemap.town_points)
    villages = rng.choice(junction_count, junction_count // JUNCTIONS_PER_VILLAGE, replace=False)
    return [
        (Road(RoadClass.CONNECTING_ROAD, 60), np.union1d(villages, np.arange(town_count))),
        (Road(RoadClass.REGIONAL_ROAD, 75), np.flatnonzero(basemap.town_populations > 3000)),
        (Road(RoadClass.MAIN_ROAD, 95), np.flatnonzero(basemap.town_populations > 20_000)),
    ]


def draw_number(random: Random, road: Road) -> str:
    """Finnish road numbers have more digits the lesser the road is."""
    ranges = {RoadClass.MAIN_ROAD: (1, 29), RoadClass.REGIONAL_ROAD: (100, 999)}
    return str(random.randint(*ranges.get(road.road_class, (1000, 9999))))


def connect_hubs(
    links: Indices, costs: Points, hubs: Indices, junction_count: int
) -> list[list[int]]:
    """Return the links of the cheapest path between each two hubs whose catchment areas touch."""
    distances, predecessors, nearest_hubs = dijkstra(
        build_link_matrix(links, costs, junction_count),
        directed=False,
        indices=hubs,
        min_only=True,
        return_predecessors=True,
    )
    parent_links = np.full(junction_count, -1)
    for child_column, parent_column in ((0, 1), (1, 0)):
        is_parent_link = predecessors[links[:, child_column]] == links[:, parent_column]
        parent_links[links[is_parent_link, child_column]] = np.flatnonzero(is_parent_link)

    hub_pairs = np.sort(nearest_hubs[links], axis=1)
    border_links = np.flatnonzero(hub_pairs[:, 0] != hub_pairs[:, 1])
    path_costs = distances[links[border_links]].sum(axis=1) + costs[border_links]
    border_links = border_links[np.argsort(path_costs)]
    _, cheapest = np.unique(hub_pairs[border_links], axis=0, return_index=True)

    paths = []
    for border_link in border_links[cheapest]:
        path = [border_link]
        for junction in links[border_link]:
            while predecessors[junction] >= 0:
                path.append(parent_links[junction])
                junction = predecessors[junction]
        paths.append(path)
    return paths


def add_forest_roads(
    rng: Generator, basemap: Basemap, network: RoadNetwork, targets: Points, walks_m: Points
) -> tuple[RoadNetwork, Points]:
    """Branch a road towards each target, ending `walks_m` short of it, unless it meets water.

    Return the extended network and the end of each road, which is NaN where none was built.
    """
    is_ferry: Mask = np.array([road is FERRY for road in network.roads])
    branch_points = network.vertices[~is_ferry[network.road_indices]]
    distances_m, nearest = KDTree(branch_points).query(targets)
    starts = branch_points[nearest]
    ends = targets + (starts - targets) * np.minimum(walks_m / distances_m, 0.8)[:, None]
    lines = connect_points(rng, starts, ends, vertex_count=12)
    is_built = np.all(basemap.is_on_land(lines), axis=1)
    branches = build_network([FOREST_ROAD] * is_built.sum(), lines[is_built])
    extended_network = RoadNetwork(
        [*network.roads, *branches.roads],
        np.concatenate([network.vertices, branches.vertices]),
        np.concatenate([network.road_indices, branches.road_indices + len(network.roads)]),
        network.barriers,
    )
    return extended_network, np.where(is_built[:, None], ends, np.nan)
