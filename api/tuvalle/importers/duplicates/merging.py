"""Keeps `merged_into_id` pointing from each duplicate to the record that is shown.

The links are derived again from all stored records after every import, so a duplicate returns to
the map when the record that stood for it is retired or moved.
"""

from collections.abc import Iterable, Mapping
from typing import NamedTuple

from sqlalchemy import Connection, text

from tuvalle.importers.duplicates.candidates import Match
from tuvalle.importers.duplicates.places import find_place_matches
from tuvalle.importers.duplicates.routes import find_route_matches
from tuvalle.importers.staging import PLACES, ROUTES, RecordTable

MATCH_FINDERS = {PLACES: find_place_matches, ROUTES: find_route_matches}

# The oldest record is shown, so that ids stay stable, unless a newer one has what must not be lost.
PREFERENCE_ORDER = {
    PLACES: """
        (temporarily_closed OR access_type IN ('day_use', 'reservation')) IS TRUE DESC,
        outline IS NOT NULL DESC,
        num_nonnulls(firewood, overnight, keys_info, cost_info, description) > 0 DESC,
        id
    """,
    ROUTES: "temporarily_closed DESC, elevation_profile IS NOT NULL DESC, id",
}


class RankedRecord(NamedTuple):
    rank: int
    id: int
    provider_name: str
    # True when a maintainer set `merged_into_id`: to merge it, or to NULL to keep it apart.
    is_link_corrected: bool
    merged_into_id: int | None


def merge_duplicates(connection: Connection, table: RecordTable, provider_name: str) -> int:
    """Return the number of the provider's records that are duplicates."""
    release_merges_into_retired_records(connection, table)
    target_ids: dict[int, int] = {}
    if has_several_providers(connection, table):
        matches = sorted(MATCH_FINDERS[table](connection))
        target_ids = choose_targets(matches, load_ranked_records(connection, table, matches))
    save_targets(connection, table, target_ids)
    flatten_merge_chains(connection, table)
    statement = text(f"""
        SELECT count(*) FROM {table.name}
        WHERE provider_name = :provider_name AND merged_into_id IS NOT NULL AND retired_at IS NULL
    """)
    duplicate_count: int = connection.scalars(statement, {"provider_name": provider_name}).one()
    return duplicate_count


def release_merges_into_retired_records(connection: Connection, table: RecordTable) -> None:
    """A source may fix its own duplicate by deleting the record that a maintainer kept."""
    connection.execute(
        text(f"""
            UPDATE {table.name} AS duplicate
            SET merged_into_id = NULL,
                corrected_columns = array_remove(duplicate.corrected_columns, 'merged_into_id')
            FROM {table.name} AS target
            WHERE target.id = duplicate.merged_into_id AND duplicate.retired_at IS NULL
                AND target.retired_at IS NOT NULL AND NOT target.hidden
        """)
    )


def has_several_providers(connection: Connection, table: RecordTable) -> bool:
    statement = text(f"SELECT min(provider_name) <> max(provider_name) FROM {table.name}")
    return bool(connection.scalar(statement))


def load_ranked_records(
    connection: Connection, table: RecordTable, matches: Iterable[Match]
) -> dict[int, RankedRecord]:
    """Rank the matched records. A maintainer's decision comes first: hidden, then corrected."""
    statement = text(f"""
        SELECT
            row_number() OVER (
                ORDER BY hidden DESC, corrected_columns <> '{{}}' DESC, {PREFERENCE_ORDER[table]}
            ),
            id, provider_name, 'merged_into_id' = ANY (corrected_columns), merged_into_id
        FROM {table.name} WHERE id IN (SELECT unnest(CAST(:ids AS integer[])))
    """)
    ids = list({record_id for match in matches for record_id in (match.first_id, match.second_id)})
    rows = connection.execute(statement, {"ids": ids})
    return {record.id: record for record in map(RankedRecord._make, rows)}


def group_matches(
    matches: Iterable[Match], records: Mapping[int, RankedRecord]
) -> set[frozenset[RankedRecord]]:
    """A provider's two records are two places, so a group takes at most one from each provider."""
    groups = {
        record.id: frozenset([record])
        for record in records.values()
        if not (record.is_link_corrected and record.merged_into_id is None)
    }
    for match in matches:
        if match.first_id not in groups or match.second_id not in groups:
            continue
        union = groups[match.first_id] | groups[match.second_id]
        if len({record.provider_name for record in union}) == len(union):
            groups.update((record.id, union) for record in union)
    return set(groups.values())


def choose_targets(matches: Iterable[Match], records: Mapping[int, RankedRecord]) -> dict[int, int]:
    """Return the id of the shown record for the id of each duplicate."""
    target_ids = {}
    for group in group_matches(matches, records):
        hand_merged = [record for record in group if record.is_link_corrected]
        target_id = min(hand_merged).merged_into_id if hand_merged else min(group).id
        for record in group:
            if target_id and record.id != target_id and not record.is_link_corrected:
                target_ids[record.id] = target_id
    return target_ids


def save_targets(connection: Connection, table: RecordTable, target_ids: dict[int, int]) -> None:
    statement = text(f"""
        UPDATE {table.name} AS stored SET merged_into_id = link.target_id
        FROM (
            SELECT id, target_id
            FROM unnest(CAST(:ids AS integer[]), CAST(:target_ids AS integer[]))
                AS new_link (id, target_id)
            FULL JOIN (SELECT id FROM {table.name} WHERE merged_into_id IS NOT NULL)
                AS old_link USING (id)
        ) AS link
        WHERE stored.id = link.id AND stored.merged_into_id IS DISTINCT FROM link.target_id
            AND stored.retired_at IS NULL AND 'merged_into_id' <> ALL (stored.corrected_columns)
    """)
    connection.execute(statement, {"ids": list(target_ids), "target_ids": [*target_ids.values()]})


def flatten_merge_chains(connection: Connection, table: RecordTable) -> None:
    """Reviews, photos and list items follow one link, so each link must end at the shown record.

    A chain forms when the target of a hand-merged or retired record becomes a duplicate itself.
    """
    connection.execute(
        text(f"""
            UPDATE {table.name} AS duplicate SET merged_into_id = target.merged_into_id
            FROM {table.name} AS target
            WHERE target.id = duplicate.merged_into_id AND target.merged_into_id <> duplicate.id
        """)
    )
