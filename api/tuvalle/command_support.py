"""What the commands share: settings, a checked database connection and one-line failures."""

from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy import Engine, text
from sqlalchemy.exc import OperationalError

from tuvalle.database import create_database_engine
from tuvalle.migrations.runner import is_migrated
from tuvalle.settings import DatabaseSettings

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise SystemExit(1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        reasons = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        exit_with_error(f"invalid environment. {'; '.join(reasons)}")


def connect_database() -> Engine:
    """Return an engine for DATABASE_URL, or exit when the database or PostGIS is missing."""
    engine = create_database_engine(str(load_settings(DatabaseSettings).database_url))
    try:
        with engine.connect() as connection:
            has_postgis = connection.scalar(
                text("SELECT true FROM pg_available_extensions WHERE name = 'postgis'")
            )
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        exit_with_error(
            f"cannot open database {engine.url.database!r}. Start PostgreSQL, create the database "
            f"and check DATABASE_URL ({cause})"
        )
    if not has_postgis:
        exit_with_error(
            "the PostgreSQL server has no PostGIS. Install it (Debian: postgresql-15-postgis-3)"
        )
    return engine


def connect_migrated_database() -> Engine:
    engine = connect_database()
    if not is_migrated(engine):
        exit_with_error("the database schema is out of date. Run `tuvalle migrate`")
    return engine
