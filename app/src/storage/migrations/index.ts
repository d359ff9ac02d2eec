import { CREATE_KEY_VALUES } from './001-keyValues';
import { CREATE_MARKER_TILES } from './002-markerTiles';
import { CREATE_ACCOUNT_DATA } from './003-accountData';
import { CREATE_OFFLINE_AREAS } from './004-offlineAreas';

/** `PRAGMA user_version` counts the applied entries. Append only; never edit a released one. */
export const MIGRATIONS: readonly string[] = [
    CREATE_KEY_VALUES,
    CREATE_MARKER_TILES,
    CREATE_ACCOUNT_DATA,
    CREATE_OFFLINE_AREAS,
];
