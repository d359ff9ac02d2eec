"""The `tuvalle import` commands for places, routes and water."""

import re
from collections.abc import Callable, Iterable
from pathlib import Path
from typing import Annotated

import typer
from rich.progress import Progress

from tuvalle.command_support import connect_migrated_database
from tuvalle.importers import console, parks
from tuvalle.importers.download import Downloader, create_http_client
from tuvalle.importers.files.layers import ReadOptions
from tuvalle.importers.files.mapping import FieldMapping, load_mapping
from tuvalle.importers.files.source import FileSource
from tuvalle.importers.lipas import source as lipas
from tuvalle.importers.records import ProviderRecord, SkippedRecord, SourceRecord
from tuvalle.importers.service import import_records
from tuvalle.importers.water import import_water, read_water_polygons
from tuvalle.places.enums import Source

cli = typer.Typer()

DRY_RUN_MESSAGE = "Dry run: nothing was changed."


def validate_provider_name(name: str) -> str:
    if not re.fullmatch(r"\w[\w .-]{0,59}", name):
        raise typer.BadParameter("must be 1 to 60 letters, digits, spaces, dots or hyphens")
    return name


def validate_encoding(encoding: str | None) -> str | None:
    try:
        "a".encode(encoding or "utf-8")
    except LookupError as error:
        raise typer.BadParameter(str(error)) from error
    return encoding


FilePath = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
ProviderName = Annotated[
    str,
    typer.Option(
        callback=validate_provider_name,
        help="Owns the imported records. Use the same name on every run.",
    ),
]
Credit = Annotated[str | None, typer.Option(help="The credit line that the app shows.")]
Crs = Annotated[
    str | None, typer.Option(help="Overrides the file's coordinate system, e.g. EPSG:3067.")
]
LayerName = Annotated[str | None, typer.Option(help="Read only this layer or sheet.")]
DryRun = Annotated[bool, typer.Option("--dry-run", help="Print the summary and change nothing.")]
AllowMassRetirement = Annotated[
    bool,
    typer.Option("--allow-mass-retirement", help="Accept a source that lost many records."),
]


def run_record_import(
    provider: ProviderRecord,
    read_records: Callable[[Progress], Iterable[SourceRecord]],
    is_dry_run: bool,
    allow_mass_retirement: bool,
) -> None:
    engine = connect_migrated_database()
    with console.exit_on_import_failure(), console.show_progress() as progress:
        progress.add_task(f"Importing {provider.name}", total=None)
        summary = import_records(
            engine,
            provider,
            read_records(progress),
            is_dry_run=is_dry_run,
            allow_mass_retirement=allow_mass_retirement,
        )
    engine.dispose()
    console.print_summary(summary)
    if is_dry_run:
        typer.echo(DRY_RUN_MESSAGE)


@cli.command("file")
def run_import_file(
    path: FilePath,
    source: Annotated[Source, typer.Option(help="The kind of provider.")],
    provider: ProviderName,
    mapping: Annotated[
        Path | None,
        typer.Option(exists=True, dir_okay=False, help="A TOML file that maps fields and values."),
    ] = None,
    credit: Credit = None,
    crs: Crs = None,
    layer: LayerName = None,
    encoding: Annotated[
        str | None,
        typer.Option(callback=validate_encoding, help="For text that is not UTF-8."),
    ] = None,
    dry_run: DryRun = False,
    allow_mass_retirement: AllowMassRetirement = False,
) -> None:
    """Import places and routes from GeoJSON, GPX, KML, KMZ, GeoPackage, Shapefile, CSV or XLSX."""
    with console.exit_on_import_failure():
        field_mapping = load_mapping(mapping) if mapping else FieldMapping()
    file_source = FileSource(path, field_mapping, ReadOptions(crs, encoding, layer))
    provider_record = ProviderRecord(provider, source, credit)
    run_record_import(provider_record, file_source.read_records, dry_run, allow_mass_retirement)


@cli.command("lipas")
def run_import_lipas(
    base_url: Annotated[str, typer.Option(help="The address of API v2.")] = lipas.DEFAULT_BASE_URL,
    dry_run: DryRun = False,
    allow_mass_retirement: AllowMassRetirement = False,
) -> None:
    """Import places and routes from LIPAS, the national registry."""
    with create_http_client() as client:
        registry = lipas.LipasSource(Downloader(client), base_url)
        run_record_import(lipas.PROVIDER, registry.read_records, dry_run, allow_mass_retirement)


@cli.command("parks")
def run_import_parks(
    paths: Annotated[
        list[Path] | None,
        typer.Argument(exists=True, help="Saved files or directories, instead of the service."),
    ] = None,
    url: Annotated[
        str, typer.Option(help="A WFS or ArcGIS query that returns GeoJSON.", show_default=False)
    ] = parks.DEFAULT_URL,
    complete: Annotated[
        bool, typer.Option("--complete", help="The files hold every park: retire the others.")
    ] = False,
    dry_run: DryRun = False,
    allow_mass_retirement: AllowMassRetirement = False,
) -> None:
    """Import national park boundaries from Metsähallitus / Syke."""
    with create_http_client() as client:
        records = (
            parks.read_saved_parks(paths, complete)
            if paths
            else parks.download_parks(Downloader(client), url)
        )
        run_record_import(parks.PROVIDER, lambda _: records, dry_run, allow_mass_retirement)


@cli.command("water")
def run_import_water(
    path: FilePath,
    provider: ProviderName = "water",
    credit: Credit = None,
    crs: Crs = None,
    layer: LayerName = None,
    dry_run: DryRun = False,
    allow_mass_retirement: AllowMassRetirement = False,
) -> None:
    """Import lakes and sea. A file replaces the earlier one of the same name; others add up."""
    engine = connect_migrated_database()
    skipped_records: list[SkippedRecord] = []
    with console.exit_on_import_failure(), console.show_progress() as progress:
        progress.add_task(f"Importing {provider}", total=None)
        summary = import_water(
            engine,
            ProviderRecord(provider, Source.REGISTRY, credit),
            f"{path.stem}:{layer}" if layer else path.stem,
            read_water_polygons(
                path, ReadOptions(crs, layer_name=layer), progress, skipped_records
            ),
            is_dry_run=dry_run,
            allow_mass_retirement=allow_mass_retirement,
        )
    engine.dispose()
    typer.echo(
        f"Water: {summary.polygon_count:,} polygons; {summary.added_piece_count:,} pieces added, "
        f"{summary.removed_piece_count:,} removed\n"
        f"Places: {summary.changed_place_count:,} changed"
    )
    console.print_skipped_records(skipped_records)
    if dry_run:
        typer.echo(DRY_RUN_MESSAGE)
