import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ErrorState, Screen } from "../components";
import { SignInScreen } from "../features/auth/SignInScreen";
import type { RootNavigationRef } from "../navigation/params";
import { useServices } from "../services/ServicesContext";
import { AccountContext, AccountStoreContext } from "./AccountContext";
import { createAccountStore } from "./accountStore";
import { LaunchScreen } from "./LaunchScreen";
import { SignedInApp } from "./SignedInApp";
import { useDeviceState } from "./useDeviceState";

export function AccountGate({
  navigationRef,
}: {
  navigationRef?: RootNavigationRef;
}): ReactElement {
  const { t } = useTranslation("account");
  const services = useServices();
  const [store] = useState(() => createAccountStore(services));
  const state = useStore(store.state);
  useDeviceState();

  useEffect(() => {
    void store.restoreAccount();
    return () => void store.closeAccount();
  }, [store]);

  useEffect(() => {
    const checkIfActive = (isActive: boolean): unknown => isActive && store.checkFormerAccounts();
    const subscriptions = [
      onlineManager.subscribe(checkIfActive),
      focusManager.subscribe(checkIfActive),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [store]);

  return (
    <AccountStoreContext value={store}>
      {state.status === "loading" && <LaunchScreen />}
      {state.status === "failed" && (
        <Screen>
          <ErrorState message={t("storageFailed")} onRetry={store.restoreAccount} />
        </Screen>
      )}
      {state.status === "signedOut" && <SignInScreen />}
      {state.status === "signedIn" && (
        <AccountContext key={state.account.userId} value={state.account}>
          <QueryClientProvider client={state.account.queryClient}>
            <SignedInApp navigationRef={navigationRef} />
          </QueryClientProvider>
        </AccountContext>
      )}
    </AccountStoreContext>
  );
}
