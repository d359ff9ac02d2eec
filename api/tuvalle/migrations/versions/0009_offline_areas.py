"""Offline area records."""

from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE offline_areas (
            owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            id uuid NOT NULL,
            name text NOT NULL,
            bbox double precision[] NOT NULL CHECK (cardinality(bbox) = 4),
            min_zoom integer NOT NULL,
            max_zoom integer NOT NULL,
            size_bytes bigint NOT NULL,
            status varchar(32) NOT NULL DEFAULT 'queued'
                CHECK (status IN ('queued', 'downloading', 'ready', 'failed')),
            progress double precision NOT NULL DEFAULT 0 CHECK (progress BETWEEN 0 AND 1),
            dataset_version text,
            downloaded_at timestamptz,
            created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
            PRIMARY KEY (owner_id, id)
        );
    """)
