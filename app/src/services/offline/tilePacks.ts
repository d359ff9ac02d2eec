import type { Bounds } from '../../domain/geometry';

export interface PackRequest {
    name: string;
    bounds: Bounds;
    signal: AbortSignal;
    /** `fraction` is from 0 to 1. */
    onProgress: (fraction: number) => void;
}

/** The base map's offline packs. */
export interface TilePacks {
    /** Do not call it during a download. */
    listPacks(): Promise<{ name: string; isComplete: boolean }[]>;
    /**
     * Creates the pack, or resumes it when it exists, and resolves to its size in bytes. The
     * download has stopped by the time that it rejects.
     */
    downloadPack(request: PackRequest): Promise<number>;
    /** Does nothing when there is no such pack. */
    deletePack(name: string): Promise<void>;
}

/** A download made no progress and reported no error. */
export class StalledDownloadError extends Error {}
