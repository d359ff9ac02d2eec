"""Writes one provider's places and routes in a single transaction."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import Connection, Engine, text

from tuvalle.importers import synchronization
from tuvalle.importers.duplicates.merging import merge_duplicates
from tuvalle.importers.errors import ImportFailedError
from tuvalle.importers.records import ProviderRecord, SkippedRecord, SourceNotice, SourceRecord
from tuvalle.importers.staging import PLACES, ROUTES, RecordTable, StagingResult, stage_records
from tuvalle.importers.transaction import begin_import

MAX_QUOTED_REASONS = 20


@dataclass(frozen=True)
class RecordCounts:
    added: int = 0
    changed: int = 0
    unchanged: int = 0
    retired: int = 0
    # Stored, but off the map because another record shows the same place or route.
    duplicate: int = 0


@dataclass(frozen=True)
class ImportSummary:
    places: RecordCounts
    routes: RecordCounts
    skipped_records: list[SkippedRecord]
    notices: list[SourceNotice]


def import_records(
    engine: Engine,
    provider: ProviderRecord,
    records: Iterable[SourceRecord],
    *,
    is_dry_run: bool = False,
    allow_mass_retirement: bool = False,
) -> ImportSummary:
    """Make `records`, whose `source_id`s are unique, the provider's whole content.

    Any exception, also one that `records` raises, leaves the database as it was.
    """
    with begin_import(engine, provider, is_dry_run) as connection:
        staged = stage_records(connection, records)
        refuse_empty_source(staged, allow_mass_retirement)
        place_counts, route_counts = (
            synchronize_table(connection, table, provider.name, staged, allow_mass_retirement)
            for table in (PLACES, ROUTES)
        )
    return ImportSummary(place_counts, route_counts, staged.skipped_records, staged.notices)


def refuse_empty_source(staged: StagingResult, allow_mass_retirement: bool) -> None:
    if staged.record_counts or (allow_mass_retirement and not staged.skipped_records):
        return
    quoted_records = staged.skipped_records[:MAX_QUOTED_REASONS]
    reasons = "".join(f"\n  {record.location}: {record.reason}" for record in quoted_records)
    raise ImportFailedError(f"the source has no place or route that can be imported{reasons}")


def synchronize_table(
    connection: Connection,
    table: RecordTable,
    provider_name: str,
    staged: StagingResult,
    allow_mass_retirement: bool,
) -> RecordCounts:
    retired_kinds: list[str] = []
    if not any(notice.prevents_retirement for notice in staged.notices):
        previous_counts = synchronization.count_active_records(connection, table, provider_name)
        retained_ids = [
            record.retained_source_id
            for record in staged.skipped_records
            if record.retained_source_id
        ]
        retired_kinds = synchronization.retire_absent_records(
            connection, table, provider_name, retained_ids
        )
        if not allow_mass_retirement:
            synchronization.refuse_mass_retirement(table, previous_counts, retired_kinds)

    changed_count = synchronization.update_changed_records(connection, table, provider_name)
    added_count = synchronization.insert_new_records(connection, table, provider_name)
    if added_count:
        # Until autovacuum runs, the planner would serve the API from the old statistics.
        connection.execute(text(f"ANALYZE {table.name}"))
    return RecordCounts(
        added=added_count,
        changed=changed_count,
        unchanged=staged.record_counts[table] - added_count - changed_count,
        retired=len(retired_kinds),
        duplicate=merge_duplicates(connection, table, provider_name),
    )
