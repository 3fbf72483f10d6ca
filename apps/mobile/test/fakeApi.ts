import type { paths } from "../src/api/schema.gen";
import type { Change, ErrorBody } from "../src/api/types";

type Method = "get" | "post" | "put" | "patch" | "delete";

/** For example "GET /me" or "PUT /marks/{trickId}". */
export type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends object ? `${Uppercase<Name>} ${Path}` : never;
  }[Method];
}[keyof paths];

export type RecordedRequest = {
  method: string;
  path: string;
  query: URLSearchParams;
  token: string | null;
  body: unknown;
};

/** Returns a JSON body, undefined for 204, or a whole response. Throwing is a network error. */
type Handler = (request: RecordedRequest) => unknown;

type ChangeInput = Change extends infer Member
  ? Member extends Change
    ? Omit<Member, "version">
    : never
  : never;

export type FakeApi = {
  fetch: (request: Request) => Promise<Response>;
  /** The latest handler of a route wins. Without one, a write answers 204 and a read 404. */
  handle: (route: Route, handler: Handler) => void;
  listRequests: (route: Route) => RecordedRequest[];
  /** Adds to what `GET /sync` returns. */
  publishChanges: (...changes: ChangeInput[]) => void;
};

export function createErrorResponse(status: number, code: ErrorBody["code"]): Response {
  return Response.json({ code, message: code }, { status });
}

function matchesRoute(route: string, { method, path }: RecordedRequest): boolean {
  return new RegExp(`^${route.replace(/\{\w+\}/g, "[^/]+")}$`).test(`${method} ${path}`);
}

export function createFakeApi(): FakeApi {
  const requests: RecordedRequest[] = [];
  const changes: Change[] = [];
  const handlers: [Route, Handler][] = [
    [
      "GET /sync",
      ({ query }) => ({
        changes: changes.slice(Number(query.get("cursor"))),
        cursor: changes.length,
        hasMore: false,
      }),
    ],
  ];

  return {
    fetch: async (request) => {
      const url = new URL(request.url);
      const text = await request.text();
      const recordedRequest: RecordedRequest = {
        method: request.method,
        path: url.pathname,
        query: url.searchParams,
        token: request.headers.get("Authorization")?.replace("Bearer ", "") ?? null,
        body: text ? JSON.parse(text) : undefined,
      };
      requests.push(recordedRequest);

      const handler = handlers.find(([route]) => matchesRoute(route, recordedRequest))?.[1];
      if (!handler && request.method === "GET") return createErrorResponse(404, "not_found");
      const result = await handler?.(recordedRequest);
      if (result instanceof Response) return result;
      return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
    },
    handle: (route, handler) => void handlers.unshift([route, handler]),
    listRequests: (route) => requests.filter((request) => matchesRoute(route, request)),
    publishChanges: (...inputs) => {
      for (const input of inputs) changes.push({ ...input, version: changes.length + 1 });
    },
  };
}
