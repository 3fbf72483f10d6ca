import { NavigationContainer } from "@react-navigation/native";
import { useQueries } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState, Screen } from "../components";
import { getLocalQueryOptions, type LocalQuery } from "../db/localQuery";
import { OnboardingScreen } from "../features/onboarding/OnboardingScreen";
import { RIDER_DATA_QUERIES, useProfile } from "../hooks/riderData";
import { useLocalQuery } from "../hooks/useLocalQuery";
import type { RootNavigationRef } from "../navigation/params";
import { RootNavigator } from "../navigation/RootNavigator";
import { getSyncState } from "../sync/pull";
import { useNavigationTheme } from "../theme/useNavigationTheme";
import { useAccount, useAccountStore } from "./AccountContext";
import { AccountHosts } from "./AccountHosts";
import { FirstPullScreen } from "./FirstPullScreen";
import { LaunchScreen } from "./LaunchScreen";

type SignedInAppProps = { navigationRef?: RootNavigationRef };

const hasPulledQuery: LocalQuery<boolean> = {
  key: ["hasPulled"],
  tableNames: ["sync_state"],
  read: async (reader) => (await getSyncState(reader)).pulledAt !== null,
};

/** On a new phone it waits for one complete pull, so no screen shows a half-filled bag. */
export function SignedInApp(props: SignedInAppProps): ReactElement {
  const hasPulled = useLocalQuery(hasPulledQuery);
  if (hasPulled.data) return <RiderDataGate {...props} />;
  if (hasPulled.isError) return <StorageError />;
  return hasPulled.isPending ? <LaunchScreen /> : <FirstPullScreen />;
}

function RiderDataGate(props: SignedInAppProps): ReactElement {
  const { database } = useAccount();
  const status = useQueries({
    queries: RIDER_DATA_QUERIES.map((query) => getLocalQueryOptions(database, query)),
    combine: (results) => ({
      isLoaded: results.every(({ data }) => data),
      hasFailed: results.some(({ isError }) => isError),
    }),
  });
  if (status.isLoaded) return <RiderNavigation {...props} />;
  return status.hasFailed ? <StorageError /> : <LaunchScreen />;
}

function RiderNavigation({ navigationRef }: SignedInAppProps): ReactElement {
  const { isOnboarded } = useProfile();
  const theme = useNavigationTheme();
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      {isOnboarded ? <RootNavigator /> : <OnboardingScreen />}
      <AccountHosts />
    </NavigationContainer>
  );
}

function StorageError(): ReactElement {
  const { t } = useTranslation("account");
  const { restoreAccount } = useAccountStore();
  return (
    <Screen>
      <ErrorState message={t("storageFailed")} onRetry={restoreAccount} />
    </Screen>
  );
}
