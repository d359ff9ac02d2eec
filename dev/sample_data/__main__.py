"""`python -m dev.sample_data` loads the sample data into the empty database at DATABASE_URL."""

from typing import Annotated

import typer

from dev.sample_data.loader import DEFAULT_PLACE_COUNT, DEFAULT_ROUTE_COUNT, load_sample_data
from tuvalle.command_support import connect_migrated_database


def run_load(
    place_count: Annotated[int, typer.Option(min=1)] = DEFAULT_PLACE_COUNT,
    route_count: Annotated[int, typer.Option(min=0)] = DEFAULT_ROUTE_COUNT,
) -> None:
    """Load invented places, routes and roads, unless the database already holds data."""
    if load_sample_data(connect_migrated_database(), place_count, route_count):
        typer.echo(f"Loaded sample data: {place_count:,} places and {route_count:,} routes.")


if __name__ == "__main__":
    typer.run(run_load)
