import createClient, { type Client, type Middleware } from "openapi-fetch";

import type { Services } from "../services/services";
import { ApiError } from "./apiError";
import type { paths } from "./schema.gen";
import type { ErrorBody } from "./types";

export type ApiClient = Client<paths>;

export type Authentication = {
  getToken: () => string;
  onTokenRenewed: (token: string) => void;
  onUnauthorized: (error: ApiError) => void;
};

const REQUEST_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 300_000;
/** Routes that carry a track or an export, which can be megabytes. */
const TRANSFER_PATH_PATTERN = /\/(sessions|track|export)$/;

export async function readApiError(response: Response): Promise<ApiError> {
  const body: Partial<ErrorBody> | null = await response.json().catch(() => null);
  return new ApiError(response.status, body?.code ?? "unexpected_response");
}

function createMiddleware(authentication?: Authentication): Middleware {
  return {
    onRequest: ({ request }) => {
      if (authentication)
        request.headers.set("Authorization", `Bearer ${authentication.getToken()}`);
    },
    onResponse: async ({ response }) => {
      const renewedToken = response.headers.get("X-Renewed-Token");
      if (renewedToken) authentication?.onTokenRenewed(renewedToken);
      // The API answers no request with a web page; a captive portal does, often with status 200.
      const isWebPage = response.headers.get("Content-Type")?.startsWith("text/html");
      if (response.ok && !isWebPage) return;

      const error = await readApiError(response);
      if (error.code === "unauthorized" || error.code === "account_deleted")
        authentication?.onUnauthorized(error);
      throw error;
    },
  };
}

/** Pass each call of the client to `callApi`. */
export function createApiClient(
  { apiUrl, network }: Pick<Services, "apiUrl" | "network">,
  authentication?: Authentication,
): ApiClient {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    fetch: (request) => {
      const timeoutMs = TRANSFER_PATH_PATTERN.test(request.url)
        ? TRANSFER_TIMEOUT_MS
        : REQUEST_TIMEOUT_MS;
      return network.fetch(request, { signal: AbortSignal.timeout(timeoutMs) });
    },
  });
  client.use(createMiddleware(authentication));
  return client;
}

/** Resolves with the response body. Every failure rejects with an `ApiError`. */
export async function callApi<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  try {
    return (await request).data as Data;
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(0, "network", { cause: error });
  }
}
