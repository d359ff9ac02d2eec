import { createHash } from 'node:crypto';

import type { RouteType } from '../src/api/types';
import { type Attribute, ATTRIBUTES, type MapCategory } from '../src/domain/categories';
import type { Position } from '../src/domain/geometry';
import { decodeTile, getNoFlag, getYesFlag, MARKER_KINDS } from '../src/domain/markers/tile';
import { toWorldPoint } from '../src/domain/markers/worldUnits';

const TILE_UNITS = 2 ** 17;

export interface TestMarker extends Position, Partial<Record<Attribute, boolean | null>> {
    id?: number;
    /** Defaults to a lean-to. */
    kind?: MapCategory | RouteType;
}

function toRow(marker: TestMarker, index: number) {
    const flags = ATTRIBUTES.filter((name) => typeof marker[name] === 'boolean').map((name) =>
        marker[name] ? getYesFlag(name) : getNoFlag(name),
    );
    return {
        ...toWorldPoint(marker),
        id: marker.id ?? index + 1,
        kind: MARKER_KINDS.findIndex(
            ({ category, routeType }) => (routeType ?? category) === (marker.kind ?? 'lean_to'),
        ),
        flags: flags.reduce((all, flag) => all | flag, 0),
    };
}

function encodeTile(rows: ReturnType<typeof toRow>[]) {
    rows.sort((first, second) => first.kind - second.kind || first.y - second.y);
    const header = Uint32Array.from(
        MARKER_KINDS,
        (_, kind) => rows.filter((row) => row.kind === kind).length,
    );
    const columns = [
        rows.map(({ id }) => id),
        rows.map(({ x }) => x % TILE_UNITS),
        rows.map(({ y, kind }, index) =>
            rows[index - 1]?.kind === kind ? y - rows[index - 1].y : y % TILE_UNITS,
        ),
        rows.map(({ flags }) => flags),
    ];
    const planes = columns.flatMap((column) =>
        [0, 8, 16, 24].flatMap((shift) => column.map((value) => value >> shift)),
    );
    const bytes = Uint8Array.from([...new Uint8Array(header.buffer), ...planes]);
    const [x, y] = [rows[0].x, rows[0].y].map((value) => Math.floor(value / TILE_UNITS));
    return { x, y, hash: createHash('md5').update(`${x},${y},${bytes}`).digest('hex'), bytes };
}

/** Encodes `markers` as the server does. Ids default to 1, 2, 3 and so on. */
export function encodeTiles(markers: TestMarker[]) {
    const rowsByTile: Record<string, ReturnType<typeof toRow>[]> = {};
    for (const row of markers.map(toRow)) {
        const key = `${Math.floor(row.x / TILE_UNITS)},${Math.floor(row.y / TILE_UNITS)}`;
        (rowsByTile[key] ??= []).push(row);
    }
    return Object.values(rowsByTile).map(encodeTile);
}

export function buildTiles(markers: TestMarker[]) {
    return encodeTiles(markers).map((tile) => decodeTile(tile, tile.bytes));
}
