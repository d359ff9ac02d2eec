import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_FILTERS, type Filters } from '../domain/filters';

export const filtersSlice = createSlice({
    name: 'filters',
    initialState: EMPTY_FILTERS,
    reducers: {
        updateFilters: (state, { payload }: PayloadAction<Partial<Filters>>) => ({
            ...state,
            ...payload,
        }),
    },
});

export const { updateFilters } = filtersSlice.actions;
