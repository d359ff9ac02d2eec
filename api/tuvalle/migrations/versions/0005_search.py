"""Place names and keyword search."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute("""
        CREATE EXTENSION IF NOT EXISTS pg_trgm;
        CREATE EXTENSION IF NOT EXISTS unaccent;

        CREATE TABLE locations (
            id integer PRIMARY KEY,
            kind varchar(32) NOT NULL,
            name text NOT NULL,
            swedish_name text,
            municipality_name text,
            region_code integer,
            lat double precision NOT NULL,
            lon double precision NOT NULL,
            rank integer NOT NULL
        );

        -- The C collation makes a prefix a contiguous index range.
        CREATE TABLE location_spellings (
            spelling text COLLATE "C" NOT NULL,
            location_id integer NOT NULL,
            stem text COLLATE "C" NOT NULL,
            PRIMARY KEY (spelling, location_id)
        );
        CREATE INDEX location_spellings_stem_index ON location_spellings (stem)
            INCLUDE (spelling, location_id);
        CREATE INDEX location_spellings_bundled_index ON location_spellings (spelling)
            WHERE location_id < 0;

        -- unaccent() is only STABLE, because its rule file can be edited. A generated column needs
        -- an IMMUTABLE function.
        CREATE FUNCTION fold_name(name text) RETURNS text
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN btrim(regexp_replace(
            lower(unaccent('unaccent', normalize(name))), '[^[:alnum:]]+', ' ', 'g'
        ));
    """)
    for table in ("places", "routes"):
        op.execute(f"""
            ALTER TABLE {table}
                ADD folded_name text NOT NULL GENERATED ALWAYS AS (fold_name(name)) STORED;
            CREATE INDEX {table}_name_trigram_index ON {table}
                USING gin (folded_name gin_trgm_ops) WHERE is_visible;
            -- Not partial: the planner ignores the statistics of a partial expression index. No
            -- pending list: a lookup of hundreds of words would compare each with all of it.
            CREATE INDEX {table}_name_words_index ON {table}
                USING gin (string_to_array(folded_name, ' ')) WITH (fastupdate = off);
        """)
