import { listOutlooks } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState, SectionHeader } from "../../components";
import { useIsOffline } from "../../hooks/useIsOffline";
import { ForecastCharts } from "./charts/ForecastCharts";
import { ForecastSkeleton } from "./ForecastSkeleton";
import { formatSnapshotAge } from "./forecastTime";
import { RefreshNotice } from "./RefreshNotice";
import type { SpotConditions } from "./useSpotConditions";
import { VerdictPanel } from "./VerdictPanel";

export function ForecastContent({ conditions }: { conditions: SpotConditions }): ReactElement {
  const { t } = useTranslation("conditions");
  const isOffline = useIsOffline();
  const { snapshot, summary, clock, isLoading, isFetching, refresh } = conditions;

  if (isLoading) return <ForecastSkeleton />;
  if (!snapshot) {
    return (
      <ErrorState
        isOffline={isOffline}
        title={isOffline ? undefined : t("error.title")}
        message={t(isOffline ? "error.offline" : "error.unavailable")}
        isRetrying={isFetching}
        onRetry={refresh}
      />
    );
  }
  return (
    <>
      <RefreshNotice conditions={conditions} />
      <SectionHeader title={t("nextHours")} detail={formatSnapshotAge(snapshot, clock.now)} />
      <VerdictPanel outlooks={listOutlooks(summary)} clock={clock} />
      <ForecastCharts conditions={conditions} />
    </>
  );
}
