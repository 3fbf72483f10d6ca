import type { ErrorBody } from "./types";

/** `network`: no complete response arrived. `unexpected_response`: its body is not an API error. */
export type ApiErrorCode = ErrorBody["code"] | "network" | "unexpected_response";

export class ApiError extends Error {
  /** 0 when no response arrived. */
  readonly status: number;
  readonly code: ApiErrorCode;

  constructor(status: number, code: ApiErrorCode, options?: ErrorOptions) {
    super(`API request failed with status ${status} and code ${code}.`, options);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

/** A response that is not the API's, such as a captive portal's, says nothing about the request. */
export function isRetryableError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  if (error.code === "network" || error.code === "unexpected_response") return true;
  return error.status === 408 || error.status === 429 || error.status >= 500;
}
