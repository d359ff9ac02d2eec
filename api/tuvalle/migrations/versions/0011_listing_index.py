"""A narrow index for counting the places of every map category in a bounding box."""

from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.execute("""
        CREATE INDEX places_map_lat_lon_index ON places (lat, lon)
            WHERE is_visible AND category <> 'parking'
    """)
