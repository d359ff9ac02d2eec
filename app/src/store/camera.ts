import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Camera } from '../domain/camera';

export const cameraSchema = z.object({
    center: z.object({ lat: z.number(), lon: z.number() }),
    zoom: z.number(),
    heading: z.number(),
});

/** The last camera of the Map tab. */
export const cameraSlice = createSlice({
    name: 'camera',
    initialState: null as Camera | null,
    reducers: {
        saveCamera: (_state, { payload: { center, zoom, heading } }: PayloadAction<Camera>) => ({
            center,
            zoom,
            heading,
        }),
    },
});

export const { saveCamera } = cameraSlice.actions;
