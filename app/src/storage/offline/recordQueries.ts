import type { Schemas } from '../../api/types';
import type { Bounds } from '../../domain/geometry';
import type { SqlExecutor, SqlValue } from '../database';
import type { RecordKind } from './recordRows';

// Its parameters are in the order of `Bounds`.
const EXTENT_CONDITION = 'east >= ? AND north >= ? AND west <= ? AND south <= ?';

/** Parses the column `json` of each row. */
export async function selectJson<Value>(
    executor: SqlExecutor,
    sql: string,
    parameters: SqlValue[] = [],
): Promise<Value[]> {
    const rows = await executor.selectAll<{ json: string }>(sql, parameters);
    return rows.map(({ json }) => JSON.parse(json));
}

export async function selectDetail<Detail>(
    executor: SqlExecutor,
    kind: RecordKind,
    id: string,
): Promise<Detail | undefined> {
    const sql = 'SELECT detail_json AS json FROM offline_records WHERE kind = ? AND id = ?';
    return (await selectJson<Detail>(executor, sql, [kind, id])).at(0);
}

export function selectSummaries<Summary>(
    executor: SqlExecutor,
    kind: RecordKind,
    ids: readonly string[],
): Promise<Summary[]> {
    return selectJson(
        executor,
        `SELECT coalesce(summary_json, detail_json) AS json FROM offline_records
        WHERE kind = ? AND id IN (${ids.map(() => '?').join()})`,
        [kind, ...ids],
    );
}

export function selectRouteLines(
    executor: SqlExecutor,
    bounds: Bounds,
): Promise<Schemas['RouteLine'][]> {
    return selectJson(
        executor,
        `SELECT json_object(
            'id', CAST(id AS TEXT), 'type', type, 'lat', lat, 'lon', lon,
            'lit', summary_json -> 'lit', 'coordinates', detail_json -> '$.geometry.coordinates'
        ) AS json FROM offline_records WHERE kind = 'route' AND ${EXTENT_CONDITION}`,
        [...bounds],
    );
}

export function selectParkOutlines(
    executor: SqlExecutor,
    bounds: Bounds,
): Promise<Schemas['ParkOutline'][]> {
    return selectJson(
        executor,
        `SELECT detail_json AS json FROM offline_records WHERE kind = 'park' AND ${EXTENT_CONDITION}`,
        [...bounds],
    );
}
