import { getErrorCode } from "../../api/apiError";
import { describeError } from "../../api/describeError";
import { i18n } from "../../i18n/i18n";

export function describeSignInError(error: unknown): string {
  const code = getErrorCode(error);
  switch (code) {
    case "invalid_request":
      return i18n.t("auth:email.invalid");
    case "invalid_code":
    case "code_expired":
    case "too_many_attempts":
    case "rate_limited":
      return i18n.t(`auth:error.${code}`);
    default:
      return describeError(error);
  }
}
