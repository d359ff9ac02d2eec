import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { LANGUAGES } from '../domain/language';

export const preferencesSchema = z.object({
    /** Null follows the device. */
    language: z.enum(LANGUAGES).nullable(),
    appearance: z.enum(['system', 'light', 'dark']),
    isBatteryMode: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = { language: null, appearance: 'system', isBatteryMode: false };

export const preferencesSlice = createSlice({
    name: 'preferences',
    initialState,
    reducers: {
        updatePreferences: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
            ...state,
            ...payload,
        }),
    },
});

export const { updatePreferences } = preferencesSlice.actions;
