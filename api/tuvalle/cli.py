"""The `tuvalle` command."""

import os
import sys
from pathlib import Path
from typing import Annotated

import typer
from psycopg.errors import InsufficientPrivilege
from sqlalchemy.exc import ProgrammingError

from tuvalle.command_support import (
    connect_database,
    connect_migrated_database,
    exit_with_error,
    load_settings,
)
from tuvalle.directions import commands as directions_commands
from tuvalle.importers import commands as importer_commands
from tuvalle.migrations.runner import migrate_database
from tuvalle.search import commands as search_commands
from tuvalle.settings import Settings

UVICORN_OPTIONS = (
    "--factory",
    "tuvalle.app:create_production_app",
    f"--app-dir={Path(__file__).parent.parent}",
    # At the info level uvicorn logs request and WebSocket paths, which hold share tokens.
    "--log-level=warning",
    "--no-access-log",
    # A busy worker is slow to answer the supervisor, and the default of 5 s would kill it.
    "--timeout-worker-healthcheck=30",
    "--ws-max-size=1024",
    # Messages are 150 bytes, so a compression context per viewer would only cost memory.
    "--ws-per-message-deflate=false",
)

# Local variables hold the database password, so tracebacks stay plain.
cli = typer.Typer(
    help="The Tuvalle server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
import_cli = typer.Typer(help="Load data into the database.", no_args_is_help=True)
import_cli.add_typer(importer_commands.cli)
import_cli.add_typer(directions_commands.cli)
import_cli.add_typer(search_commands.cli)
cli.add_typer(import_cli, name="import")


@cli.command("migrate")
def run_migrate() -> None:
    """Create or upgrade the schema and load the bundled place names."""
    try:
        migrate_database(connect_database())
    except ProgrammingError as error:
        if not isinstance(error.orig, InsufficientPrivilege):
            raise
        exit_with_error(
            f"{error.orig.diag.message_primary}. Make the role the owner of the database, and run "
            "`CREATE EXTENSION postgis` there as a superuser"
        )
    typer.echo("The database is up to date.")


@cli.command("serve")
def run_serve(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the API, the share viewer and the web map."""
    load_settings(Settings)
    connect_migrated_database().dispose()
    typer.echo(f"Serving on http://{host}:{port}")
    options = [f"--host={host}", f"--port={port}", f"--workers={workers}", *UVICORN_OPTIONS]
    # Replacing this process keeps GDAL and the importers, 45 MB, out of every worker.
    os.execv(sys.executable, [sys.executable, "-P", "-m", "uvicorn", *options])
