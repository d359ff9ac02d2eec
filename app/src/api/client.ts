import createClient, { type Client } from 'openapi-fetch';

import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

export type ApiClient = Client<paths>;
export type Fetch = (request: Request, options?: RequestInit) => Promise<Response>;

// Android ends a background job after 15 s, so a request in one must give up sooner.
const REQUEST_TIMEOUT_MS = 10_000;

/** Pass the result as a request's `fetch` option to give it a timeout of its own. */
export function addTimeout(fetch: Fetch, timeoutMs: number): Fetch {
    return (request) =>
        fetch(request, {
            signal: AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]),
        });
}

export function createApiClient(baseUrl: string, fetch: Fetch): ApiClient {
    return createClient<paths>({ baseUrl, fetch: addTimeout(fetch, REQUEST_TIMEOUT_MS) });
}

interface ApiResult<Data> {
    data?: Data;
    error?: Schemas['ErrorBody'];
    response: Response;
}

/** Returns the body of a successful response; throws `ApiError` or `NetworkError` otherwise. */
export async function readData<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
    const { data, error, response } = await request.catch((cause: unknown) => {
        throw new NetworkError('The request got no complete response', { cause });
    });
    if (!response.ok) {
        // A proxy's error page has neither a code nor a message.
        throw new ApiError(
            response.status,
            error?.code ?? 'unavailable',
            error?.message ?? `HTTP status ${response.status}`,
        );
    }
    // On Android, `fetch` returns the part of a body that arrived before the connection failed.
    if (data === undefined && response.status !== 204) {
        throw new NetworkError(`The response with status ${response.status} has no body`);
    }
    return data as Data;
}
