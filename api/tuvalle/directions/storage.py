"""Replaces the stored road graph, and loads it into memory."""

from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import fields
from io import BytesIO
from uuid import uuid4

import numpy as np
import shapely
from sqlalchemy import Connection, delete, insert, select, text

from tuvalle.directions.adjacency import Adjacency, build_adjacency
from tuvalle.directions.edges import Edges, build_edges
from tuvalle.directions.models import RoadEdge, RoadGraph, RoadGraphArray
from tuvalle.directions.roads import RoadNetwork
from tuvalle.geometry import FINLAND_SRID
from tuvalle.importers.errors import ImportFailedError
from tuvalle.importers.staging import copy_rows
from tuvalle.projection import Indices

BATCH_SIZE = 20_000

BatchTracker = Callable[[range], Iterable[int]]


def replace_road_graph(
    connection: Connection,
    network: RoadNetwork,
    *,
    is_sample: bool = False,
    track_batches: BatchTracker = iter,
) -> Edges:
    """Store `network` in the caller's transaction. Requests use the old graph until it commits."""
    edges = build_edges(network)
    if len(edges) == 0:
        raise ImportFailedError("no roads form a network that a car can enter and leave")

    connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('tuvalle.import_roads'))"))
    connection.execute(text("CREATE TABLE staged_road_edges (LIKE road_edges)"))
    for start in track_batches(range(0, len(edges), BATCH_SIZE)):
        rows = encode_edges(network, edges, np.arange(start, min(start + BATCH_SIZE, len(edges))))
        copy_rows(connection, "staged_road_edges", RoadEdge.__table__.columns.keys(), rows)
    save_adjacency(connection, build_adjacency(network, edges))
    connection.execute(delete(RoadGraph))
    connection.execute(insert(RoadGraph).values(version=uuid4(), is_sample=is_sample))
    connection.execute(SWAP_EDGE_TABLES)
    return edges


# Requests wait only from the DROP to the commit.
SWAP_EDGE_TABLES = text("""
    ALTER TABLE staged_road_edges ADD PRIMARY KEY (id);
    CREATE INDEX staged_road_edges_geometry_index ON staged_road_edges USING gist (geometry);
    ANALYZE staged_road_edges;
    DROP TABLE road_edges;
    ALTER TABLE staged_road_edges RENAME TO road_edges;
    ALTER INDEX staged_road_edges_pkey RENAME TO road_edges_pkey;
    ALTER INDEX staged_road_edges_geometry_index RENAME TO road_edges_geometry_index;
""")


def encode_edges(network: RoadNetwork, edges: Edges, ids: Indices) -> Iterator[Sequence[object]]:
    """Yield the edges with `ids` as rows in the column order of `RoadEdge`."""
    batch = edges.select(ids)
    first_vertices, last_vertices = batch.vertex_indices.T
    vertex_counts = last_vertices - first_vertices + 1
    line_indices = np.repeat(np.arange(len(ids)), vertex_counts)
    shifts = first_vertices - (vertex_counts.cumsum() - vertex_counts)
    vertices = network.vertices[np.arange(len(line_indices)) + shifts[line_indices]]
    lines = shapely.set_srid(shapely.linestrings(vertices, indices=line_indices), FINLAND_SRID)
    wkb_values = shapely.to_wkb(lines, include_srid=True)

    columns = (ids, *batch.nodes.T, *batch.bearings.T, batch.lengths_m, batch.durations_s)
    numeric_rows = zip(*(column.tolist() for column in columns), strict=True)
    for numbers, road_index, wkb in zip(numeric_rows, batch.road_indices, wkb_values, strict=True):
        road = network.roads[road_index]
        flags = (road.allows_forward, road.allows_backward, road.is_roundabout)
        yield (*numbers, road.road_class.value, road.name, road.number, *flags, wkb.hex())


def save_adjacency(connection: Connection, adjacency: Adjacency) -> None:
    connection.execute(delete(RoadGraphArray))
    for name, array in vars(adjacency).items():
        buffer = BytesIO()
        np.save(buffer, array)
        connection.execute(insert(RoadGraphArray).values(name=name, data=buffer.getvalue()))


def load_adjacency(connection: Connection) -> Adjacency:
    # One query per array keeps the transfer buffers small.
    queries = (
        select(RoadGraphArray.data).filter_by(name=field.name) for field in fields(Adjacency)
    )
    return Adjacency(*(np.load(BytesIO(connection.scalars(query).one())) for query in queries))
