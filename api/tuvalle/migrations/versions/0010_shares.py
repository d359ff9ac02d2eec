"""Location shares, and the trigger that announces their changes to every worker."""

from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE location_shares (
            id uuid PRIMARY KEY,
            owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            token text NOT NULL UNIQUE,
            label text,
            state varchar(32) NOT NULL CHECK (state IN ('active', 'stopped', 'expired')),
            started_at timestamptz NOT NULL,
            expires_at timestamptz,
            ended_at timestamptz,
            last_lat double precision,
            last_lon double precision,
            last_at timestamptz,
            accuracy_m double precision,
            battery_level double precision,
            CONSTRAINT ended_share_has_no_position CHECK (
                state = 'active'
                OR num_nonnulls(last_lat, last_lon, last_at, accuracy_m, battery_level) = 0
            )
        );
        CREATE INDEX location_shares_owner_id_index ON location_shares (owner_id);
        CREATE INDEX location_shares_expires_at_index ON location_shares (expires_at)
            WHERE state = 'active';
        CREATE INDEX location_shares_ended_at_index ON location_shares (ended_at);

        -- A trigger also covers the cascade from a deleted account and changes made in psql.
        CREATE FUNCTION notify_share_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('share_changes', OLD.token);
            RETURN NULL;
        END
        $$;
        CREATE TRIGGER notify_share_change AFTER UPDATE OR DELETE ON location_shares
            FOR EACH ROW WHEN (OLD.state = 'active') EXECUTE FUNCTION notify_share_change();
    """)
