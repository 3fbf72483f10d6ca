import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "../../api/describeError";
import { Banner } from "../../components";
import { useIsOffline } from "../../hooks/useIsOffline";

type ConnectionBannerProps = {
  query: UseQueryResult;
  subject?: "chat" | "list";
  /** Shown instead while the data is current. */
  children?: ReactElement | false;
};

/** Says why the data of `query` may be out of date. */
export function ConnectionBanner({
  query,
  subject = "list",
  children,
}: ConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation(["crews", "shared"]);
  const isOffline = useIsOffline();
  if (isOffline) return <Banner kind="offline" message={t(`offline.${subject}`)} />;
  if (!query.error) return children || null;
  return (
    <Banner
      kind="warning"
      message={describeError(query.error)}
      action={{ label: t("shared:action.retry"), onPress: query.refetch }}
    />
  );
}
