import { i18n } from "../i18n/i18n";
import { type ApiErrorCode, getErrorCode } from "./apiError";

/** The cause in the rider's words, for the codes that any request can meet. */
export function describeErrorCode(code: ApiErrorCode | null): string {
  switch (code) {
    case "network":
    case "unexpected_response":
      return i18n.t("account:error.network");
    case "rate_limited":
      return i18n.t("account:error.rateLimited");
    case "internal":
    case "unavailable":
      return i18n.t("account:error.server");
    case "not_found":
      return i18n.t("account:error.notFound");
    case "forbidden":
      return i18n.t("account:error.forbidden");
    default:
      return i18n.t("account:error.unknown");
  }
}

export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
