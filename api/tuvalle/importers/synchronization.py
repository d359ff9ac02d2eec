"""Set-based statements that make one provider's stored records match its staging table.

No statement writes a row that is already right, so a rerun leaves the dataset version alone.
"""

import math
from collections.abc import Sequence

from sqlalchemy import Connection, text

from tuvalle.importers.errors import ImportFailedError
from tuvalle.importers.records import CHILD_ID_SEPARATOR
from tuvalle.importers.staging import RecordTable

MAX_RETIRED_RATIO = 0.2
# A small provider may lose up to half of its records, as long as they are this few.
SMALL_RETIRED_COUNT = 5
# One category can vanish from a large source without changing its total by much.
MAX_RETIRED_RATIO_OF_KIND = 0.5
SMALL_RETIRED_COUNT_OF_KIND = 20


def build_imported_value(column: str, source_value: str) -> str:
    """Return the SQL expression of `column` after the import: a correction beats the source."""
    return (
        f"CASE WHEN '{column}' = ANY (stored.corrected_columns) "
        f"THEN stored.{column} ELSE {source_value} END"
    )


def update_changed_records(connection: Connection, table: RecordTable, provider_name: str) -> int:
    source_values = {column: f"staged.{column}" for column in table.columns}
    del source_values["source_id"]
    source_values["retired_at"] = "NULL"
    new_values = ", ".join(build_imported_value(*item) for item in source_values.items())
    stored_values = ", ".join(f"stored.{column}" for column in source_values)
    statement = text(f"""
        UPDATE {table.name} AS stored
        SET ({", ".join(source_values)}, updated_at) = ({new_values}, now())
        FROM {table.staging_name} AS staged
        WHERE stored.provider_name = :provider_name AND stored.source_id = staged.source_id
            AND ({stored_values}) IS DISTINCT FROM ({new_values})
    """)
    return connection.execute(statement, {"provider_name": provider_name}).rowcount


def insert_new_records(connection: Connection, table: RecordTable, provider_name: str) -> int:
    # ON CONFLICT would use up one id for every existing record on every run.
    columns = ", ".join(table.columns)
    statement = text(f"""
        INSERT INTO {table.name} (provider_name, {columns})
        SELECT :provider_name, {columns} FROM {table.staging_name} AS staged
        WHERE source_id IN (
            SELECT source_id FROM {table.staging_name}
            EXCEPT SELECT source_id FROM {table.name} WHERE provider_name = :provider_name
        )
        ORDER BY source_order
    """)
    return connection.execute(statement, {"provider_name": provider_name}).rowcount


def retire_absent_records(
    connection: Connection,
    table: RecordTable,
    provider_name: str,
    retained_source_ids: Sequence[str],
) -> list[str]:
    """Return the category or type of each record that was retired."""
    statement = text(f"""
        WITH retained AS (SELECT unnest(CAST(:retained_source_ids AS text[])) AS id)
        UPDATE {table.name} AS stored SET retired_at = now()
        WHERE provider_name = :provider_name AND retired_at IS NULL
            AND 'retired_at' <> ALL (corrected_columns)
            AND NOT EXISTS (
                SELECT FROM {table.staging_name} WHERE source_id = stored.source_id
            )
            AND source_id NOT IN (SELECT id FROM retained)
            AND split_part(source_id, '{CHILD_ID_SEPARATOR}', 1) NOT IN (SELECT id FROM retained)
        RETURNING {table.kind_column}
    """)
    parameters = {"provider_name": provider_name, "retained_source_ids": retained_source_ids}
    return list(connection.scalars(statement, parameters))


def count_active_records(
    connection: Connection, table: RecordTable, provider_name: str
) -> dict[str, int]:
    """Return the provider's number of unretired records for each category or type."""
    statement = text(f"""
        SELECT {table.kind_column}, count(*) FROM {table.name}
        WHERE provider_name = :provider_name AND retired_at IS NULL GROUP BY 1
    """)
    return {
        row[0]: row[1] for row in connection.execute(statement, {"provider_name": provider_name})
    }


def refuse_mass_retirement(
    table: RecordTable, previous_counts: dict[str, int], retired_kinds: list[str]
) -> None:
    total_count = sum(previous_counts.values())
    small_count = min(SMALL_RETIRED_COUNT, math.ceil(total_count / 2))
    if len(retired_kinds) > max(total_count * MAX_RETIRED_RATIO, small_count):
        raise build_loss_error(len(retired_kinds), total_count, table.name)
    for kind, previous_count in previous_counts.items():
        limit = max(previous_count * MAX_RETIRED_RATIO_OF_KIND, SMALL_RETIRED_COUNT_OF_KIND)
        if retired_kinds.count(kind) > limit:
            raise build_loss_error(
                retired_kinds.count(kind), previous_count, f"{kind} {table.name}"
            )


def build_loss_error(lost_count: int, previous_count: int, label: str) -> ImportFailedError:
    return ImportFailedError(
        f"the source lost {lost_count:,} of its {previous_count:,} {label}. If they are really "
        "gone, run again with --allow-mass-retirement"
    )
