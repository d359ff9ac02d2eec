type Handler = (request: Request) => unknown;

/** Answers `fetch` from handlers keyed like `GET /places/1`. Any other request gets a 404. */
export function createFakeServer() {
    const handlers = new Map<string, Handler>();
    const requests: Request[] = [];
    return {
        requests,
        /** `handler` returns a JSON body or a `Response`, or throws to drop the connection. */
        handle: (route: string, handler: Handler) => void handlers.set(route, handler),
        fetch: async (request: Request) => {
            requests.push(request.clone());
            const handler = handlers.get(`${request.method} ${new URL(request.url).pathname}`);
            const result = handler ? await handler(request) : buildErrorResponse(404, 'not_found');
            return result instanceof Response ? result : Response.json(result);
        },
    };
}

export function buildErrorResponse(status: number, code: string) {
    return Response.json({ code, message: code }, { status });
}
