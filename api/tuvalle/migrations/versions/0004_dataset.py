"""The dataset version, and the triggers that change it."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("""
        -- The version is random, so that two databases never report the same one.
        CREATE TABLE dataset (version uuid PRIMARY KEY DEFAULT gen_random_uuid());
        CREATE UNIQUE INDEX dataset_single_row_index ON dataset ((true));
        INSERT INTO dataset DEFAULT VALUES;

        CREATE TABLE pending_dataset_changes (id uuid PRIMARY KEY DEFAULT gen_random_uuid());

        CREATE FUNCTION change_dataset_version() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE dataset SET version = DEFAULT;
            DELETE FROM pending_dataset_changes WHERE id = NEW.id;
            RETURN NULL;
        END $$;

        -- Deferred to the commit: an import that locked the version row from its first statement
        -- would block, or deadlock with, every correction made while it runs.
        CREATE CONSTRAINT TRIGGER change_dataset_version AFTER INSERT ON pending_dataset_changes
        DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION change_dataset_version();

        CREATE FUNCTION record_dataset_change() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE
            has_changed boolean;
        BEGIN
            -- EXECUTE plans each time: a plan cached for one row is quadratic for an import.
            EXECUTE CASE TG_OP
                WHEN 'INSERT' THEN 'SELECT EXISTS (SELECT FROM new_rows)'
                WHEN 'DELETE' THEN 'SELECT EXISTS (SELECT FROM old_rows)'
                WHEN 'UPDATE' THEN 'SELECT count(*) > 0 FROM new_rows FULL JOIN old_rows USING (id)
                    WHERE NOT coalesce(new_rows *= old_rows, false)'
                ELSE 'SELECT true'
            END INTO has_changed;
            IF has_changed THEN
                INSERT INTO pending_dataset_changes DEFAULT VALUES;
            END IF;
            RETURN NULL;
        END $$;
    """)
    transition_tables_by_event = {
        "insert": "REFERENCING NEW TABLE AS new_rows",
        "update": "REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows",
        "delete": "REFERENCING OLD TABLE AS old_rows",
        "truncate": "",
    }
    for table in ("places", "routes"):
        for event, transition_tables in transition_tables_by_event.items():
            op.execute(f"""
                CREATE TRIGGER record_dataset_{event} AFTER {event} ON {table} {transition_tables}
                FOR EACH STATEMENT EXECUTE FUNCTION record_dataset_change()
            """)
    op.execute(
        "CREATE INDEX places_outline_index ON places USING gist (outline) WHERE outline IS NOT NULL"
    )
