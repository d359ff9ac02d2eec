"""The branches of a route."""

from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.execute("""
        ALTER TABLE routes ADD branch_count integer NOT NULL DEFAULT 0
            CHECK (branch_count >= 0 AND branch_count < greatest(ST_NumGeometries(geometry), 1));

        -- An import must not apply the source's count to a line that was corrected by hand.
        UPDATE routes SET corrected_columns = '{branch_count}' || corrected_columns
        WHERE 'geometry' = ANY (corrected_columns);

        CREATE OR REPLACE TRIGGER record_correction BEFORE UPDATE ON routes
        FOR EACH ROW WHEN (NOT is_importing()) EXECUTE FUNCTION record_correction(
            'name', 'type', 'lat lon', 'lit lit_length_m', 'description', 'temporarily_closed',
            'geometry branch_count topology length_m ascent_m descent_m elevation_profile',
            'municipality_name', 'retired_at', 'merged_into_id'
        );

        CREATE OR REPLACE FUNCTION measure_corrected_route() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE
            start_point geometry := ST_StartPoint(ST_GeometryN(NEW.geometry, 1));
        BEGIN
            NEW.lat := ST_Y(start_point);
            NEW.lon := ST_X(start_point);
            NEW.length_m := ST_Length(NEW.geometry::geography);
            NEW.branch_count := 0;
            NEW.topology := CASE
                WHEN ST_NumGeometries(NEW.geometry) > 1 THEN 'sections'
                WHEN ST_IsClosed(NEW.geometry) THEN 'loop'
                ELSE 'line'
            END;
            NEW.ascent_m := NULL;
            NEW.descent_m := NULL;
            NEW.elevation_profile := NULL;
            RETURN NEW;
        END $$;
    """)
