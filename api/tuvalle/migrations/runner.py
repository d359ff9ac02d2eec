"""Runs the Alembic migrations that ship inside the package."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine

from tuvalle.search.bundled_names import load_bundled_names

MIGRATIONS_DIRECTORY = Path(__file__).parent


def migrate_database(engine: Engine, revision: str = "head") -> None:
    """Upgrade the schema to `revision` and load the bundled place names, in one transaction."""
    config = Config()
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, revision)
        load_bundled_names(connection)


def is_migrated(engine: Engine) -> bool:
    with engine.connect() as connection:
        current_revision = MigrationContext.configure(connection).get_current_revision()
    return current_revision == ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()
