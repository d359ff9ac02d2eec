"""The road graph."""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE road_graphs (
            version uuid PRIMARY KEY,
            is_sample boolean NOT NULL,
            imported_at timestamptz NOT NULL DEFAULT now()
        );

        CREATE TABLE road_graph_arrays (name text PRIMARY KEY, data bytea NOT NULL);
        -- Decompression would take most of the time that a server needs to load the graph.
        ALTER TABLE road_graph_arrays ALTER data SET STORAGE EXTERNAL;

        CREATE TABLE road_edges (
            id integer PRIMARY KEY,
            source_node integer NOT NULL,
            target_node integer NOT NULL,
            source_bearing integer NOT NULL,
            target_bearing integer NOT NULL,
            length_m double precision NOT NULL,
            duration_s double precision NOT NULL,
            road_class varchar(32) NOT NULL,
            name text,
            number text,
            allows_forward boolean NOT NULL,
            allows_backward boolean NOT NULL,
            is_roundabout boolean NOT NULL,
            geometry geometry(LineString, 3067) NOT NULL
        );
        CREATE INDEX road_edges_geometry_index ON road_edges USING gist (geometry);
    """)
