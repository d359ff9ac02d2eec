"""Writes one provider's places and routes in a single transaction."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from sqlalchemy import Connection, Engine, text

from tuvalle.importers import synchronization
from tuvalle.importers.records import ProviderRecord, SkippedRecord, SourceRecord
from tuvalle.importers.staging import PLACES, ROUTES, RecordTable, stage_records
from tuvalle.importers.transaction import begin_import


@dataclass
class RecordCounts:
    added: int = 0
    changed: int = 0
    unchanged: int = 0
    retired: int = 0
    # Stored, but off the map because another record shows the same place or route.
    duplicate: int = 0


@dataclass
class ImportSummary:
    places: RecordCounts
    routes: RecordCounts
    skipped_records: list[SkippedRecord] = field(default_factory=list)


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
        skipped_records = stage_records(connection, records)
        retained_ids = [
            record.retained_source_id for record in skipped_records if record.retained_source_id
        ]
        place_counts, route_counts = (
            synchronize_table(connection, table, provider.name, retained_ids, allow_mass_retirement)
            for table in (PLACES, ROUTES)
        )
    return ImportSummary(place_counts, route_counts, skipped_records)


def synchronize_table(
    connection: Connection,
    table: RecordTable,
    provider_name: str,
    retained_source_ids: list[str],
    allow_mass_retirement: bool,
) -> RecordCounts:
    previous_counts = synchronization.count_active_records(connection, table, provider_name)
    retired_kinds = synchronization.retire_absent_records(
        connection, table, provider_name, retained_source_ids
    )
    if not allow_mass_retirement:
        synchronization.refuse_mass_retirement(table, previous_counts, retired_kinds)
    changed_count = synchronization.update_changed_records(connection, table, provider_name)
    added_count = synchronization.insert_new_records(connection, table, provider_name)
    if added_count:
        # Until autovacuum runs, the planner would serve the API from the old statistics.
        connection.execute(text(f"ANALYZE {table.name}"))
    staged_count = connection.scalars(text(f"SELECT count(*) FROM {table.staging_name}")).one()
    return RecordCounts(
        added=added_count,
        changed=changed_count,
        unchanged=staged_count - added_count - changed_count,
        retired=len(retired_kinds),
    )
