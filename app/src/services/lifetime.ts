/** The time for which one set of services runs. On a device it lasts as long as the process. */
export interface Lifetime {
    hasEnded(): boolean;
    /** Runs `cleanup` at the end, or at once when that has passed. */
    onEnd(cleanup: () => void): void;
    /** Stops the services' timers and downloads, and their subscriptions to the adapters. */
    end(): void;
}

export function createLifetime(): Lifetime {
    const cleanups: (() => void)[] = [];
    let hasEnded = false;
    return {
        hasEnded: () => hasEnded,
        onEnd: (cleanup) => (hasEnded ? cleanup() : void cleanups.push(cleanup)),
        end: () => {
            hasEnded = true;
            cleanups.splice(0).forEach((cleanup) => cleanup());
        },
    };
}
