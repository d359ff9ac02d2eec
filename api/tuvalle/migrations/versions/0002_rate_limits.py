"""Request counters of the rate limits."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("""
        CREATE UNLOGGED TABLE rate_limit_counters (
            key text PRIMARY KEY,
            request_count integer NOT NULL,
            expires_at timestamptz NOT NULL
        );
        CREATE INDEX rate_limit_counters_expires_at_index ON rate_limit_counters (expires_at);
    """)
