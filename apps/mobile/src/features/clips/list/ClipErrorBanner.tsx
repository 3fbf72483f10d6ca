import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "../../../api/apiError";
import { Banner } from "../../../components";

type ClipErrorBannerProps = { error: Error; isRetrying: boolean; onRetry: () => void };

export function ClipErrorBanner({
  error,
  isRetrying,
  onRetry,
}: ClipErrorBannerProps): ReactElement {
  const { t } = useTranslation(["clips", "shared"]);
  const isOffline = getErrorCode(error) === "network";
  return (
    <Banner
      kind={isOffline ? "offline" : "warning"}
      message={t(isOffline ? "list.offline" : "list.failed")}
      action={{ label: t("shared:action.retry"), onPress: onRetry, isBusy: isRetrying }}
    />
  );
}
