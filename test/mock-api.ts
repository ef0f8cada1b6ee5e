type RouteHandler = (request: Request) => unknown;

/** Keys look like `POST /messages`. A handler returns a JSON body or a `Response`. */
export type ApiRoutes = Record<string, RouteHandler>;

/** Replaces `fetch`. Any other route fails as it does with no connection. */
export function mockApi(routes: ApiRoutes = {}) {
  globalThis.fetch = (async (request: Request) => {
    const handler = routes[`${request.method} ${new URL(request.url).pathname}`];
    if (!handler) {
      throw new TypeError('Network request failed');
    }
    const result = await handler(request);
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  }) as typeof fetch;
}

export function createErrorResponse(status: number, code: string) {
  return new Response(JSON.stringify({ code, message: code }), { status });
}
