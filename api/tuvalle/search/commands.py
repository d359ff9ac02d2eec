"""`tuvalle import place-names`."""

import typer

from tuvalle.command_support import connect_migrated_database
from tuvalle.importers import console
from tuvalle.importers.commands import FilePath
from tuvalle.search.geonames import read_geonames
from tuvalle.search.storage import replace_locations

cli = typer.Typer()


@cli.command("place-names")
def run_import_place_names(path: FilePath) -> None:
    """Replace the imported place names with those of an unzipped GeoNames file (FI.txt)."""
    engine = connect_migrated_database()
    with console.exit_on_import_failure(), console.show_progress() as progress:
        progress.add_task("Importing place names", total=None)
        records = read_geonames(path)
        with engine.begin() as connection:
            replace_locations(connection, records, is_bundled=False)
    typer.echo(f"Place names: {len(records):,} imported, in addition to the bundled names")
