import type { ZodType } from 'zod';

import { filtersSchema } from '../domain/filters';
import { type KeyValueStore, readJson, writeJson } from '../storage/keyValues';
import { cameraSchema } from './camera';
import { preferencesSchema } from './preferences';
import { type AppStore, restoreState, type RootState } from './store';

const SLICE_SCHEMAS: { [Name in keyof RootState]: ZodType<RootState[Name]> } = {
    preferences: preferencesSchema,
    filters: filtersSchema,
    camera: cameraSchema,
};
const SLICE_NAMES = Object.keys(SLICE_SCHEMAS) as (keyof RootState)[];

/** Restores each slice from `keyValues`, then writes it back whenever it changes. */
export async function persistStore(store: AppStore, keyValues: KeyValueStore): Promise<void> {
    for (const name of SLICE_NAMES) {
        const slice = await readJson<unknown>(keyValues, name, SLICE_SCHEMAS[name]);
        if (slice !== null) {
            store.dispatch(restoreState({ [name]: slice }));
        }
    }
    let previousState = store.getState();
    store.subscribe(() => {
        const state = store.getState();
        for (const name of SLICE_NAMES.filter((name) => state[name] !== previousState[name])) {
            writeJson(keyValues, name, state[name]).catch(console.warn);
        }
        previousState = state;
    });
}
