import { ApiError } from './errors';

/** Returns a `catch` handler that turns an answer with `status` into null. */
export function ignoreStatus(status: number): (error: unknown) => null {
    return (error) => {
        if (error instanceof ApiError && error.status === status) {
            return null;
        }
        throw error;
    };
}
