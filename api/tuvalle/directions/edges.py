"""Splits roads into edges at junctions and barriers, and keeps those that a car can reach."""

from dataclasses import dataclass, fields

import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from tuvalle.directions.roads import RoadNetwork
from tuvalle.projection import Indices, Mask, Points

# A bearing spans this much road, so that a kink at the junction does not decide it.
BEARING_DISTANCE_M = 20
NODE_ORDER_CELL_M = 5000


@dataclass(frozen=True)
class Edges:
    """Parallel arrays with a row per edge. In two columns, 0 is the source end and 1 the target."""

    road_indices: Indices
    vertex_indices: Indices
    nodes: Indices
    bearings: Indices
    # Whether a car may enter the edge at each end.
    allows_entry: Mask
    lengths_m: Points
    durations_s: Points

    def __len__(self) -> int:
        return len(self.road_indices)

    def select(self, selection: Indices | Mask) -> "Edges":
        return Edges(*(getattr(self, field.name)[selection] for field in fields(self)))


def build_edges(network: RoadNetwork) -> Edges:
    """Return the edges of the longest network within which every trip is possible."""
    edges = split_roads(network)
    return sort_spatially(edges.select(find_connected_edges(edges)), network.vertices)


def encode_points(points: Points) -> Indices:
    """Return an integer per point that is equal for points within the same centimetre."""
    x_cm, y_cm = ((points[:, axis] * 100).round().astype(np.int64) for axis in (0, 1))
    keys: Indices = (y_cm << 32) + x_cm
    return keys


def find_repeated_values(values: Indices) -> Indices:
    sorted_values = np.sort(values)
    repeated_values: Indices = sorted_values[1:][sorted_values[1:] == sorted_values[:-1]]
    return repeated_values


def find_split_vertices(network: RoadNetwork) -> Indices:
    """Return the vertices that end a road, are shared by roads or carry a barrier."""
    keys = encode_points(network.vertices)
    split_keys = np.union1d(find_repeated_values(keys), encode_points(network.barriers))
    # np.isin would sort all keys again, at several times their memory.
    is_split = np.append(split_keys, 0)[np.searchsorted(split_keys, keys)] == keys
    is_road_boundary = np.diff(network.road_indices, prepend=-1, append=-1) != 0
    return np.flatnonzero(is_split | is_road_boundary[:-1] | is_road_boundary[1:])


def split_roads(network: RoadNetwork) -> Edges:
    split_vertices = find_split_vertices(network)
    ends = np.column_stack([split_vertices[:-1], split_vertices[1:]])
    distances_m = measure_distances(network.vertices)
    is_same_road = network.road_indices[ends[:, 0]] == network.road_indices[ends[:, 1]]
    ends = ends[is_same_road & (distances_m[ends[:, 1]] > distances_m[ends[:, 0]])]

    end_keys = encode_points(network.vertices[ends.ravel()]).reshape(-1, 2)
    nodes = np.unique(end_keys, return_inverse=True)[1].reshape(-1, 2)
    # Each edge that ends at a barrier gets a node of its own there, so no path leads through.
    is_at_barrier = np.isin(end_keys, encode_points(network.barriers))
    nodes[is_at_barrier] = nodes.size + np.arange(is_at_barrier.sum())

    road_indices = network.road_indices[ends[:, 0]]
    lengths_m = distances_m[ends[:, 1]] - distances_m[ends[:, 0]]
    directions = np.array([(road.allows_forward, road.allows_backward) for road in network.roads])
    return Edges(
        road_indices=road_indices,
        vertex_indices=ends,
        nodes=nodes,
        bearings=measure_bearings(network.vertices, distances_m, ends),
        allows_entry=directions[road_indices],
        lengths_m=lengths_m,
        durations_s=estimate_durations(network, road_indices, lengths_m),
    )


def measure_distances(vertices: Points) -> Points:
    """Return the distance to each vertex along all the vertices before it."""
    segment_lengths_m = np.hypot(np.diff(vertices[:, 0]), np.diff(vertices[:, 1]))
    return np.concatenate([[0], segment_lengths_m.cumsum()])


def measure_bearings(vertices: Points, distances_m: Points, ends: Indices) -> Indices:
    """Return the direction, in degrees clockwise from north, in which each edge leaves each end."""
    end_distances_m = distances_m[ends]
    spans_m = np.minimum(np.diff(end_distances_m), BEARING_DISTANCE_M)
    inner_distances_m = end_distances_m + spans_m * (1, -1)
    east_m, north_m = (
        np.interp(inner_distances_m, distances_m, vertices[:, axis]) - vertices[ends, axis]
        for axis in (0, 1)
    )
    bearings: Indices = np.degrees(np.arctan2(east_m, north_m)).round().astype(np.int16) % 360
    return bearings


def estimate_durations(network: RoadNetwork, road_indices: Indices, lengths_m: Points) -> Points:
    speeds_mps = np.array([road.speed_kmh / 3.6 for road in network.roads])[road_indices]
    delays_s = np.array([road.delay_s for road in network.roads])[road_indices]
    shares_of_road = lengths_m / np.bincount(road_indices, lengths_m)[road_indices]
    durations_s: Points = lengths_m / speeds_mps + delays_s * shares_of_road
    return durations_s


def find_connected_edges(edges: Edges) -> Mask:
    node_count = edges.nodes.max(initial=0) + 1
    tails, heads = edges.nodes[edges.allows_entry], edges.nodes[:, ::-1][edges.allows_entry]
    matrix = coo_array((np.ones(len(tails), bool), (tails, heads)), shape=(node_count, node_count))
    components = connected_components(matrix, connection="strong")[1][edges.nodes]
    is_internal = components[:, 0] == components[:, 1]
    component_lengths_m = np.bincount(components[:, 0], edges.lengths_m * is_internal, minlength=1)
    is_connected: Mask = is_internal & (components[:, 0] == component_lengths_m.argmax())
    return is_connected


def sort_spatially(edges: Edges, vertices: Points) -> Edges:
    """Order edges and renumber nodes by grid cell, so that a search reads adjacent memory."""
    cells = vertices[edges.vertex_indices[:, 0]] // NODE_ORDER_CELL_M
    sorted_edges = edges.select(np.lexsort(cells.T))
    _, first_uses, nodes = np.unique(sorted_edges.nodes, return_index=True, return_inverse=True)
    sorted_edges.nodes[:] = first_uses.argsort().argsort()[nodes.reshape(-1, 2)]
    return sorted_edges
