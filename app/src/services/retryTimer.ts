import type { Lifetime } from './lifetime';

export interface RetryTimer {
    /** Replaces the pending retry, if there is one. */
    schedule(): void;
    cancel(): void;
}

/** Calls `retry` `delayMs` after `schedule`, unless `lifetime` has ended by then. */
export function createRetryTimer(
    lifetime: Lifetime,
    delayMs: number,
    retry: () => void,
): RetryTimer {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const cancel = (): void => clearTimeout(timer);
    lifetime.onEnd(cancel);
    return {
        cancel,
        schedule: () => {
            cancel();
            if (!lifetime.hasEnded()) {
                timer = setTimeout(retry, delayMs);
            }
        },
    };
}
