"""What an import shows the maintainer: progress, the summary and failures."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
import typer
from rich.console import Console
from rich.progress import BarColumn, Progress, TaskProgressColumn, TextColumn, TimeElapsedColumn
from sqlalchemy.exc import DBAPIError

from tuvalle.command_support import exit_with_error
from tuvalle.importers.errors import ImportFailedError
from tuvalle.importers.records import SkippedRecord
from tuvalle.importers.service import ImportSummary

MAX_LISTED_LOCATIONS = 10


@contextmanager
def show_progress() -> Iterator[Progress]:
    """The bars go to a terminal only, so a nightly job's log holds just the summary."""
    console = Console(stderr=True)
    with Progress(
        TextColumn("{task.description}", markup=False),
        BarColumn(),
        TaskProgressColumn(show_speed=True),
        TimeElapsedColumn(),
        console=console,
        transient=True,
        disable=not console.is_terminal,
    ) as progress:
        yield progress


@contextmanager
def exit_on_import_failure() -> Iterator[None]:
    try:
        yield
    except ImportFailedError as error:
        exit_with_error(f"{error}\nNothing was changed.")
    except (DBAPIError, psycopg.Error) as error:
        # COPY bypasses SQLAlchemy, which wraps the driver's other errors.
        cause = error.orig if isinstance(error, DBAPIError) else error
        exit_with_error(f"the database refused the import: {cause}\nNothing was changed.")


def print_skipped_records(records: list[SkippedRecord]) -> None:
    typer.echo(f"Skipped: {len(records):,}")
    locations_by_reason = defaultdict(list)
    for record in records:
        locations_by_reason[record.reason].append(record.location)
    for reason, locations in locations_by_reason.items():
        listed_locations = ", ".join(locations[:MAX_LISTED_LOCATIONS])
        remaining_count = len(locations) - MAX_LISTED_LOCATIONS
        suffix = f" and {remaining_count:,} more" if remaining_count > 0 else ""
        typer.echo(f"  {listed_locations}{suffix}: {reason}")


def print_summary(summary: ImportSummary) -> None:
    for label, counts in (("Places", summary.places), ("Routes", summary.routes)):
        typer.echo(
            f"{label}: {counts.added:,} added, {counts.changed:,} changed, "
            f"{counts.retired:,} retired, {counts.unchanged:,} unchanged"
        )
        if counts.duplicate:
            typer.echo(f"  {counts.duplicate:,} are duplicates, shown through another record")
    print_skipped_records(summary.skipped_records)
    for notice in summary.notices:
        typer.echo(f"Note: {notice.message}")
