import { useNavigation } from "@react-navigation/native";
import type { HistoryEntry } from "@spindrift/domain";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../account/AccountContext";
import { Banner, EmptyState, ErrorState, Screen } from "../../components";
import { useBag, useProfile, useSpots } from "../../hooks/riderData";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useIsPaid } from "../../hooks/useIsPaid";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useNow } from "../../hooks/useNow";
import { useSpotSnapshots } from "../conditions";
import { AnalyticsReport } from "./AnalyticsReport";
import { AnalyticsSkeleton } from "./AnalyticsSkeleton";
import { ExampleScreen } from "./example/ExampleScreen";
import { createExampleHeatSamples } from "./example/exampleHeat";
import { useExampleRider } from "./example/exampleRider";
import { loadHeatSamples } from "./heatSamples";
import { historyQuery } from "./queries";

function ExampleReport(): ReactElement {
  const rider = useExampleRider();
  return (
    <AnalyticsReport
      source={{
        ...rider,
        isExample: true,
        isForecastLoading: false,
        loadHeatSamples: async (sessions, layer) => createExampleHeatSamples(sessions, layer),
      }}
    />
  );
}

function MemberReport({ history }: { history: HistoryEntry[] }): ReactElement {
  const account = useAccount();
  const forecasts = useSpotSnapshots();
  return (
    <AnalyticsReport
      source={{
        history,
        bag: useBag(),
        riderSports: useProfile().sports,
        spots: useSpots(),
        forecasts,
        isForecastLoading: forecasts.some(({ isLoading }) => isLoading),
        now: useNow(),
        loadHeatSamples: (sessions, layer) => loadHeatSamples(account, sessions, layer),
        isExample: false,
      }}
    />
  );
}

function MemberContent(): ReactElement {
  const { t } = useTranslation("analytics");
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: history, isError, refetch } = useLocalQuery(historyQuery);
  if (isError) return <ErrorState message={t("loadFailed")} onRetry={refetch} />;
  if (!history) return <AnalyticsSkeleton />;
  if (history.length === 0) {
    const onPress = (): void => navigation.navigate("LogPastSession");
    return (
      <EmptyState
        title={t("empty.title")}
        message={t("empty.message")}
        action={{ label: t("empty.action"), icon: Plus, onPress }}
      />
    );
  }
  return (
    <>
      {isOffline && <Banner kind="offline" message={t("offline")} />}
      <MemberReport history={history} />
    </>
  );
}

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation("analytics");
  const navigation = useNavigation();
  if (!useIsPaid()) {
    return (
      <ExampleScreen feature="analytics" title={t("title")}>
        <ExampleReport />
      </ExampleScreen>
    );
  }
  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      <MemberContent />
    </Screen>
  );
}
