/** Marker tiles in memory. `api/tuvalle/markers/encoding.py` describes the binary format. */

import type { RouteType, Schemas } from '../../api/types';
import {
    type Attribute,
    ATTRIBUTES,
    getRouteCategory,
    MAP_CATEGORIES,
    type MapCategory,
    ROUTE_TYPES,
} from '../categories';
import type { Position } from '../geometry';
import { toPosition, WORLD_UNITS, type WorldBox } from './worldUnits';

const TILE_UNITS = WORLD_UNITS / 2 ** 7;
const BYTES_PER_VALUE = 4;
const COLUMN_COUNT = 4;
const NO_FLAGS_SHIFT = 8;
const CLOSED_FLAG = 1 << 16;
const NEEDS_KEY_FLAG = 1 << 17;
const ACCESS_TYPE_SHIFT = 18;
const ACCESS_TYPES = [null, 'open', 'day_use', 'reservation'] as const;

interface MarkerKind {
    category: MapCategory;
    /** Null for a place. */
    routeType: RouteType | null;
}

export const MARKER_KINDS: readonly MarkerKind[] = [
    ...MAP_CATEGORIES.map((category) => ({ category, routeType: null })),
    ...ROUTE_TYPES.map((routeType) => ({ category: getRouteCategory(routeType), routeType })),
];

export type TileReference = Schemas['DatasetTile'];

/** The markers of one kind in one tile, as columns ordered by y. Positions are in world units. */
export interface MarkerColumns {
    ids: Int32Array;
    xs: Int32Array;
    ys: Int32Array;
    flags: Int32Array;
}

export interface MarkerTile extends TileReference {
    /** In the order of `MARKER_KINDS`. */
    columnsByKind: MarkerColumns[];
}

export interface Marker extends MarkerKind, Position, Record<Attribute, boolean | null> {
    /** A place's id, or a route's when `routeType` is set. */
    id: string;
    temporarilyClosed: boolean;
    needsKey: boolean;
    accessType: Schemas['AccessType'] | null;
}

export function getTileBox({ x, y }: TileReference): WorldBox {
    const [left, top] = [x * TILE_UNITS, y * TILE_UNITS];
    return { left, top, right: left + TILE_UNITS, bottom: top + TILE_UNITS };
}

export function getYesFlag(attribute: Attribute): number {
    return 1 << ATTRIBUTES.indexOf(attribute);
}

export function getNoFlag(attribute: Attribute): number {
    return getYesFlag(attribute) << NO_FLAGS_SHIFT;
}

function readColumn(bytes: Uint8Array, offset: number, count: number): Int32Array {
    const values = new Int32Array(count);
    for (let index = 0; index < count; index++) {
        const first = offset + index;
        values[index] =
            bytes[first] |
            (bytes[first + count] << 8) |
            (bytes[first + 2 * count] << 16) |
            (bytes[first + 3 * count] << 24);
    }
    return values;
}

/** Throws a `RangeError` when `bytes` is not a whole tile, such as a captive portal's page. */
export function decodeTile({ x, y, hash }: TileReference, bytes: Uint8Array): MarkerTile {
    const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const kindCounts = MARKER_KINDS.map((_, kind) =>
        header.getUint32(kind * BYTES_PER_VALUE, true),
    );
    const count = kindCounts.reduce((sum, kindCount) => sum + kindCount);
    const getOffset = (column: number): number =>
        (MARKER_KINDS.length + column * count) * BYTES_PER_VALUE;
    if (bytes.length !== getOffset(COLUMN_COUNT)) {
        throw new RangeError(
            `Tile ${hash} has ${bytes.length} bytes; expected ${getOffset(COLUMN_COUNT)}`,
        );
    }
    const [ids, xs, ys, flags] = Array.from({ length: COLUMN_COUNT }, (_, column) =>
        readColumn(bytes, getOffset(column), count),
    );

    const { left, top } = getTileBox({ x, y, hash });
    let end = 0;
    const columnsByKind = kindCounts.map((kindCount) => {
        const start = end;
        end += kindCount;
        for (let index = start; index < end; index++) {
            xs[index] += left;
            ys[index] += index === start ? top : ys[index - 1];
        }
        return {
            ids: ids.subarray(start, end),
            xs: xs.subarray(start, end),
            ys: ys.subarray(start, end),
            flags: flags.subarray(start, end),
        };
    });
    return { x, y, hash, columnsByKind };
}

export function readMarker(columns: MarkerColumns, kind: number, index: number): Marker {
    const flags = columns.flags[index];
    const readAttribute = (attribute: Attribute): boolean | null =>
        flags & getNoFlag(attribute) ? false : flags & getYesFlag(attribute) ? true : null;
    return {
        id: String(columns.ids[index]),
        ...MARKER_KINDS[kind],
        ...toPosition(columns.xs[index], columns.ys[index]),
        firewood: readAttribute('firewood'),
        overnight: readAttribute('overnight'),
        free: readAttribute('free'),
        wheelchair: readAttribute('wheelchair'),
        dogsAllowed: readAttribute('dogsAllowed'),
        lit: readAttribute('lit'),
        nearWater: readAttribute('nearWater'),
        temporarilyClosed: (flags & CLOSED_FLAG) !== 0,
        needsKey: (flags & NEEDS_KEY_FLAG) !== 0,
        accessType: ACCESS_TYPES[flags >> ACCESS_TYPE_SHIFT],
    };
}

/** Places and routes number their ids separately, so an id alone does not identify a marker. */
export function getMarkerKey({ id, routeType }: Pick<Marker, 'id' | 'routeType'>): string {
    return `${routeType ? 'route' : 'place'}-${id}`;
}
