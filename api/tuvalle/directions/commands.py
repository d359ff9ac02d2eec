"""`tuvalle import roads`."""

from functools import partial

import typer

from tuvalle.command_support import connect_migrated_database
from tuvalle.directions.osm import read_road_network
from tuvalle.directions.storage import replace_road_graph
from tuvalle.importers import console
from tuvalle.importers.commands import FilePath
from tuvalle.importers.records import ProviderRecord
from tuvalle.importers.transaction import refuse_mixing_with_sample_data
from tuvalle.places.enums import Source

cli = typer.Typer()

# Never stored: a changed provider would mark every offline area as stale.
ROAD_PROVIDER = ProviderRecord("openstreetmap", Source.REGISTRY)


@cli.command("roads")
def run_import_roads(path: FilePath) -> None:
    """Replace the road graph with the roads of an OpenStreetMap extract (.osm.pbf or .osm)."""
    engine = connect_migrated_database()
    with console.exit_on_import_failure(), console.show_progress() as progress:
        with engine.connect() as connection:
            refuse_mixing_with_sample_data(connection, ROAD_PROVIDER)
        typer.echo(f"Reading {path.name}")
        progress.add_task("Importing roads", total=None)
        network = read_road_network(path)
        typer.echo(
            f"Building from {len(network.roads):,} roads, {len(network.barriers):,} barriers"
        )
        with engine.begin() as connection:
            track_batches = partial(progress.track, description="Writing batches of edges")
            edges = replace_road_graph(connection, network, track_batches=track_batches)
    typer.echo(f"Roads: {len(edges):,} reachable edges, {edges.lengths_m.sum() / 1000:,.0f} km")
