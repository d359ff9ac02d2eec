"""Lists, reviews, photos and reports."""

from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE lists (
            id uuid PRIMARY KEY,
            owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            name text NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
            created_at timestamptz NOT NULL DEFAULT now(),
            updated_at timestamptz NOT NULL DEFAULT now()
        );
        CREATE INDEX lists_owner_id_index ON lists (owner_id);

        CREATE TABLE list_items (
            id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
            list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
            place_id integer REFERENCES places ON DELETE CASCADE,
            route_id integer REFERENCES routes ON DELETE CASCADE,
            added_at timestamptz NOT NULL,
            CHECK ((place_id IS NULL) <> (route_id IS NULL)),
            UNIQUE (list_id, place_id),
            UNIQUE (list_id, route_id)
        );

        CREATE TABLE reviews (
            id uuid PRIMARY KEY,
            place_id integer NOT NULL REFERENCES places,
            author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
            text text NOT NULL CHECK (length(text) <= 2000),
            status varchar(32) NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden')),
            created_at timestamptz NOT NULL DEFAULT now(),
            updated_at timestamptz NOT NULL DEFAULT now(),
            UNIQUE (author_id, place_id)
        );
        CREATE INDEX reviews_place_index ON reviews (place_id, updated_at, id) INCLUDE (stars)
            WHERE status = 'visible';

        CREATE TABLE photos (
            id uuid PRIMARY KEY,
            place_id integer NOT NULL REFERENCES places,
            author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            storage_key text NOT NULL,
            width integer NOT NULL,
            height integer NOT NULL,
            status varchar(32) NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden')),
            created_at timestamptz NOT NULL DEFAULT now()
        );
        CREATE INDEX photos_place_index ON photos (place_id, created_at);
        CREATE INDEX photos_author_id_index ON photos (author_id);

        CREATE TABLE reports (
            id uuid PRIMARY KEY,
            type varchar(32) NOT NULL
                CHECK (type IN ('wrong_info', 'missing_place', 'closed', 'inappropriate')),
            text text NOT NULL CHECK (length(text) <= 1000),
            place_id integer REFERENCES places,
            review_id uuid REFERENCES reviews ON DELETE SET NULL,
            photo_id uuid REFERENCES photos ON DELETE SET NULL,
            lat double precision,
            lon double precision,
            reporter_id uuid REFERENCES users ON DELETE SET NULL,
            status varchar(32) NOT NULL DEFAULT 'open'
                CHECK (status IN ('open', 'resolved', 'rejected')),
            created_at timestamptz NOT NULL DEFAULT now()
        );
        CREATE INDEX reports_reporter_id_index ON reports (reporter_id);
        CREATE INDEX reports_review_id_index ON reports (review_id);
        CREATE INDEX reports_photo_id_index ON reports (photo_id);
    """)
