import type { Page } from '../../api/types';
import {
    type Bounds,
    getBoundsAround,
    METRES_PER_DEGREE,
    type Position,
    RADIANS_PER_DEGREE,
} from '../../domain/geometry';
import type { SqlExecutor, SqlValue } from '../database';
import { selectJson } from './recordQueries';
import { type AttributeValues, foldText, getAttributeMask, type RecordKind } from './recordRows';

export interface RecordSearch {
    kind: RecordKind;
    /** Categories of places, or types of routes. Empty means all but parking. */
    types: readonly string[];
    bounds: Bounds | null;
    circle: { center: Position; radiusM: number } | null;
    keywords: string;
    attributes: AttributeValues;
    includeUnknown: boolean;
    /** The position to sort from. */
    origin: Position | null;
    offset: number;
    limit: number;
}

interface SqlFragment {
    sql: string;
    parameters: SqlValue[];
}

function joinFragments(fragments: SqlFragment[], separator: string): SqlFragment {
    return {
        sql: fragments.map(({ sql }) => sql).join(separator),
        parameters: fragments.flatMap(({ parameters }) => parameters),
    };
}

function buildBoundsCondition([west, south, east, north]: Bounds): SqlFragment {
    return {
        sql: 'lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?',
        parameters: [south, north, west, east],
    };
}

/**
 * The squared distance in degrees of latitude. The phone's SQLite has no trigonometry, so the
 * product of the two latitudes' cosines is linearised around `origin`.
 */
function buildSquaredDistance({ lat, lon }: Position): SqlFragment {
    const cosine = Math.cos(lat * RADIANS_PER_DEGREE);
    const slope = cosine * Math.sin(lat * RADIANS_PER_DEGREE) * RADIANS_PER_DEGREE;
    return {
        sql: '(lat - ?) * (lat - ?) + (lon - ?) * (lon - ?) * (? - ? * (lat - ?))',
        parameters: [lat, lat, lon, lon, cosine ** 2, slope, lat],
    };
}

function buildAttributeConditions({ attributes, includeUnknown }: RecordSearch): SqlFragment[] {
    const masks = [getAttributeMask(attributes, true), getAttributeMask(attributes, false)];
    if (masks.every((mask) => mask === 0)) {
        return [];
    }
    const sql = includeUnknown
        ? 'false_attributes & ? = 0 AND true_attributes & ? = 0'
        : '~true_attributes & ? = 0 AND ~false_attributes & ? = 0';
    return [{ sql, parameters: masks }];
}

function buildConditions(search: RecordSearch, words: string[]): SqlFragment[] {
    const { kind, types, bounds, circle } = search;
    const conditions: SqlFragment[] = [
        { sql: 'kind = ?', parameters: [kind] },
        ...words.map((word) => ({ sql: 'instr(search_name, ?) > 0', parameters: [word] })),
        ...buildAttributeConditions(search),
        {
            sql:
                types.length > 0 ? `type IN (${types.map(() => '?').join()})` : "type != 'parking'",
            parameters: [...types],
        },
    ];
    if (bounds) {
        conditions.push(buildBoundsCondition(bounds));
    }
    if (circle) {
        const { sql, parameters } = buildSquaredDistance(circle.center);
        conditions.push(buildBoundsCondition(getBoundsAround(circle.center, circle.radiusM)), {
            sql: `${sql} <= ?`,
            parameters: [...parameters, (circle.radiusM / METRES_PER_DEGREE) ** 2],
        });
    }
    return conditions;
}

/** An exact name first, then a name that starts with the keywords; then the nearest; then by id. */
function buildSortKeys({ origin }: RecordSearch, words: string[]): SqlFragment[] {
    const phrase = words.join(' ');
    const rank = {
        sql: '(search_name != ?) + (instr(search_name, ?) != 1)',
        parameters: [phrase, phrase],
    };
    return [
        ...(phrase ? [rank] : []),
        ...(origin ? [buildSquaredDistance(origin)] : []),
        { sql: 'id', parameters: [] },
    ];
}

export async function searchRecords<Summary>(
    executor: SqlExecutor,
    search: RecordSearch,
): Promise<Page<Summary>> {
    const { offset, limit } = search;
    const words = foldText(search.keywords).split(/\s+/).filter(Boolean);
    const where = joinFragments(buildConditions(search, words), ' AND ');
    const order = joinFragments(buildSortKeys(search, words), ', ');
    const matches = `offline_records INDEXED BY offline_records_search_index WHERE ${where.sql}`;

    const items = await selectJson<Summary>(
        executor,
        `SELECT coalesce(summary_json, detail_json) AS json FROM offline_records
        WHERE rowid IN (SELECT rowid FROM ${matches} ORDER BY ${order.sql} LIMIT ? OFFSET ?)
        ORDER BY ${order.sql}`,
        [...where.parameters, ...order.parameters, limit, offset, ...order.parameters],
    );
    // A first page that is not full already tells the count, which saves a second scan.
    const isWholeResult = offset === 0 && items.length < limit;
    const [{ totalCount }] = isWholeResult
        ? [{ totalCount: items.length }]
        : await executor.selectAll<{ totalCount: number }>(
              `SELECT count(*) AS totalCount FROM ${matches}`,
              where.parameters,
          );
    return {
        items,
        totalCount,
        nextCursor: offset + limit < totalCount ? String(offset + limit) : null,
    };
}
