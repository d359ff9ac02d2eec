"""Providers, places and routes."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("""
        CREATE EXTENSION IF NOT EXISTS postgis;

        CREATE TABLE providers (
            name text PRIMARY KEY,
            source varchar(32) NOT NULL
                CHECK (source IN ('registry', 'parks', 'municipality', 'owner')),
            credit text,
            is_sample boolean NOT NULL DEFAULT false,
            imported_at timestamptz NOT NULL DEFAULT now()
        );

        CREATE TABLE places (
            id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
            provider_name text NOT NULL REFERENCES providers,
            source_id text NOT NULL,
            name text NOT NULL,
            category varchar(32) NOT NULL CHECK (category IN (
                'lean_to', 'kota', 'wilderness_hut', 'sauna', 'campfire', 'ski_track',
                'hiking_trail', 'beach', 'disc_golf', 'outdoor_gym', 'caravan_area',
                'national_park', 'parking'
            )),
            lat double precision NOT NULL CHECK (lat BETWEEN -85 AND 85),
            lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
            position geography(Point, 4326) NOT NULL
                GENERATED ALWAYS AS (ST_Point(lon, lat, 4326)::geography) STORED,
            access_lat double precision,
            access_lon double precision,
            firewood boolean,
            overnight boolean,
            free boolean,
            wheelchair boolean,
            dogs_allowed boolean,
            lit boolean,
            near_water boolean,
            keys_info text,
            cost_info text,
            description text,
            access_type varchar(32) CHECK (access_type IN ('open', 'day_use', 'reservation')),
            temporarily_closed boolean NOT NULL DEFAULT false,
            municipality_name text,
            outline geometry(MultiPolygon, 4326),
            updated_at timestamptz NOT NULL DEFAULT now(),
            retired_at timestamptz,
            hidden boolean NOT NULL DEFAULT false,
            merged_into_id integer REFERENCES places,
            is_visible boolean NOT NULL GENERATED ALWAYS AS (
                retired_at IS NULL AND NOT hidden AND merged_into_id IS NULL
            ) STORED,
            UNIQUE (provider_name, source_id),
            CHECK ((access_lat IS NULL) = (access_lon IS NULL))
        );
        CREATE INDEX places_position_index ON places USING gist (position) WHERE is_visible;
        CREATE INDEX places_category_index ON places (category, lat, lon)
            INCLUDE (firewood, overnight, free, wheelchair, dogs_allowed, lit, near_water)
            WHERE is_visible;
        CREATE INDEX places_lat_lon_index ON places (lat, lon)
            INCLUDE (category, firewood, overnight, free, wheelchair, dogs_allowed, lit, near_water)
            WHERE is_visible;

        CREATE TABLE routes (
            id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
            provider_name text NOT NULL REFERENCES providers,
            source_id text NOT NULL,
            name text NOT NULL,
            type varchar(32) NOT NULL CHECK (type IN ('hiking', 'ski', 'bike')),
            geometry geometry(MultiLineString, 4326) NOT NULL,
            topology varchar(32) NOT NULL
                CHECK (topology IN ('line', 'loop', 'sections', 'network')),
            lat double precision NOT NULL CHECK (lat BETWEEN -85 AND 85),
            lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
            position geography(Point, 4326) NOT NULL
                GENERATED ALWAYS AS (ST_Point(lon, lat, 4326)::geography) STORED,
            length_m integer NOT NULL,
            ascent_m integer,
            descent_m integer,
            elevation_profile jsonb,
            lit boolean,
            lit_length_m integer,
            description text,
            temporarily_closed boolean NOT NULL DEFAULT false,
            municipality_name text,
            updated_at timestamptz NOT NULL DEFAULT now(),
            retired_at timestamptz,
            hidden boolean NOT NULL DEFAULT false,
            merged_into_id integer REFERENCES routes,
            is_visible boolean NOT NULL GENERATED ALWAYS AS (
                retired_at IS NULL AND NOT hidden AND merged_into_id IS NULL
            ) STORED,
            UNIQUE (provider_name, source_id)
        );
        CREATE INDEX routes_position_index ON routes USING gist (position) WHERE is_visible;
        CREATE INDEX routes_geometry_index ON routes USING gist (geometry) WHERE is_visible;
    """)
