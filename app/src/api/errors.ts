/** The server answered with an error. `code` is stable and selects the translated message. */
export class ApiError extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
    ) {
        super(message);
    }
}

/** No complete response arrived: no connection, a timeout, or an aborted request. */
export class NetworkError extends Error {
    readonly code = 'network';
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
    return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}
