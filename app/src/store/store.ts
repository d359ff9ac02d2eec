import { combineSlices, configureStore, createAction, type EnhancedStore } from '@reduxjs/toolkit';

import { cameraSlice } from './camera';
import { filtersSlice } from './filters';
import { preferencesSlice } from './preferences';

const sliceReducer = combineSlices(preferencesSlice, filtersSlice, cameraSlice);

export type RootState = ReturnType<typeof sliceReducer>;
export type AppStore = EnhancedStore<RootState>;

export const restoreState = createAction<Partial<RootState>>('restoreState');

export function createAppStore(): AppStore {
    return configureStore<RootState>({
        reducer: (state, action) =>
            restoreState.match(action)
                ? sliceReducer({ ...state, ...action.payload }, action)
                : sliceReducer(state, action),
    });
}
