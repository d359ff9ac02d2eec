"""Corrections and water areas."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    create_correction_triggers()
    create_water_areas()


def create_correction_triggers() -> None:
    op.execute("""
        ALTER TABLE places ADD corrected_columns text[] NOT NULL DEFAULT '{}';
        ALTER TABLE routes ADD corrected_columns text[] NOT NULL DEFAULT '{}';
        CREATE INDEX places_merged_into_index ON places (merged_into_id)
            WHERE merged_into_id IS NOT NULL;
        CREATE INDEX routes_merged_into_index ON routes (merged_into_id)
            WHERE merged_into_id IS NOT NULL;

        CREATE FUNCTION is_importing() RETURNS boolean LANGUAGE sql STABLE
        RETURN current_setting('tuvalle.is_importing', true) IS NOT DISTINCT FROM 'on';

        -- Each trigger argument lists columns that only make sense together, such as 'lat lon'.
        CREATE FUNCTION record_correction() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE
            old_row jsonb := to_jsonb(OLD);
            new_row jsonb := to_jsonb(NEW);
            changed_columns text[] := ARRAY(
                SELECT unnest(column_group)
                FROM unnest(TG_ARGV) AS argument, string_to_array(argument, ' ') AS column_group
                WHERE EXISTS (
                    SELECT FROM unnest(column_group) AS name
                    WHERE old_row -> name <> new_row -> name
                )
            );
        BEGIN
            IF cardinality(changed_columns) > 0 THEN
                NEW.corrected_columns := ARRAY(
                    SELECT DISTINCT unnest(NEW.corrected_columns || changed_columns) ORDER BY 1
                );
                NEW.updated_at := now();
            END IF;
            RETURN NEW;
        END $$;

        CREATE TRIGGER record_correction BEFORE UPDATE ON places
        FOR EACH ROW WHEN (NOT is_importing()) EXECUTE FUNCTION record_correction(
            'name', 'category', 'lat lon', 'access_lat access_lon', 'firewood', 'overnight', 'free',
            'wheelchair', 'dogs_allowed', 'lit', 'near_water', 'keys_info', 'cost_info',
            'description', 'access_type', 'temporarily_closed', 'municipality_name', 'outline',
            'retired_at', 'merged_into_id'
        );
        CREATE TRIGGER record_correction BEFORE UPDATE ON routes
        FOR EACH ROW WHEN (NOT is_importing()) EXECUTE FUNCTION record_correction(
            'name', 'type', 'lat lon', 'lit lit_length_m', 'description', 'temporarily_closed',
            'geometry topology length_m ascent_m descent_m elevation_profile',
            'municipality_name', 'retired_at', 'merged_into_id'
        );

        -- The stored metrics describe the old line, and a corrected line has no elevations.
        CREATE FUNCTION measure_corrected_route() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE
            start_point geometry := ST_StartPoint(ST_GeometryN(NEW.geometry, 1));
        BEGIN
            NEW.lat := ST_Y(start_point);
            NEW.lon := ST_X(start_point);
            NEW.length_m := ST_Length(NEW.geometry::geography);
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

        -- Triggers fire in name order, so record_correction sees these changes.
        CREATE TRIGGER measure_corrected_route BEFORE UPDATE OF geometry ON routes
        -- Bytes are compared because pg_restore cannot resolve PostGIS's operator here.
        FOR EACH ROW WHEN (NOT is_importing() AND OLD.geometry::bytea <> NEW.geometry::bytea)
        EXECUTE FUNCTION measure_corrected_route();
    """)


def create_water_areas() -> None:
    op.execute("""
        CREATE TABLE water_areas (
            id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
            provider_name text NOT NULL REFERENCES providers,
            file_name text NOT NULL,
            geometry geometry(Polygon, 3067) NOT NULL
        );
        CREATE INDEX water_areas_geometry_index ON water_areas USING gist (geometry);

        -- Practically all of Finland has water within 10 km. A point without any lies outside the
        -- imported files, so the answer there is not known.
        CREATE FUNCTION is_near_water(lat double precision, lon double precision) RETURNS boolean
        LANGUAGE plpgsql STABLE AS $$
        DECLARE
            point geometry := ST_Transform(ST_Point(lon, lat, 4326), 3067);
        BEGIN
            IF NOT EXISTS (SELECT FROM water_areas WHERE geometry && ST_Expand(point, 10000)) THEN
                RETURN NULL;
            END IF;
            RETURN EXISTS (SELECT FROM water_areas WHERE ST_DWithin(geometry, point, 200));
        END $$;

        CREATE FUNCTION update_near_water() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            NEW.near_water := is_near_water(NEW.lat, NEW.lon);
            RETURN NEW;
        END $$;

        -- These sort after record_correction, so a derived value is not taken for a correction.
        CREATE TRIGGER update_near_water_on_insert BEFORE INSERT ON places
        FOR EACH ROW WHEN (NEW.near_water IS NULL) EXECUTE FUNCTION update_near_water();
        CREATE TRIGGER update_near_water_on_move BEFORE UPDATE OF lat, lon ON places
        FOR EACH ROW WHEN (
            (OLD.lat, OLD.lon) <> (NEW.lat, NEW.lon) AND 'near_water' <> ALL (NEW.corrected_columns)
        ) EXECUTE FUNCTION update_near_water();
    """)
