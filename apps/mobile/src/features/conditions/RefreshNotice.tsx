import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components";
import { useIsOffline } from "../../hooks/useIsOffline";
import type { SpotConditions } from "./useSpotConditions";

/** Says why the forecast is not being refreshed. */
export function RefreshNotice({ conditions }: { conditions: SpotConditions }): ReactElement | null {
  const { t } = useTranslation(["conditions", "shared"]);
  const { snapshot, error, refresh, isFetching } = conditions;
  if (useIsOffline()) {
    return (
      <Banner kind="offline" message={t(snapshot ? "notice.offline" : "notice.offlineEmpty")} />
    );
  }
  if (!error) return null;
  return (
    <Banner
      kind="warning"
      message={t("notice.failed")}
      action={{ label: t("shared:action.retry"), onPress: refresh, isBusy: isFetching }}
    />
  );
}
