import "../global.css";
import "./i18n/i18n";

import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { AccountGate } from "./account/AccountGate";
import { ErrorBoundary } from "./account/ErrorBoundary";
import { InviteLinkHost } from "./features/crews";
import { WatchRemovalHost } from "./features/watch";
import type { RootNavigationRef } from "./navigation/params";
import { ServicesContext } from "./services/ServicesContext";
import type { Services } from "./services/services";
import { ThemeProvider } from "./theme/ThemeProvider";

type AppProps = { services: Services; navigationRef?: RootNavigationRef };

/** The entry point wraps it in a safe-area provider. */
export function App({ services, navigationRef }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <WatchRemovalHost />
      <InviteLinkHost />
      <GestureHandlerRootView>
        <ThemeProvider>
          <ErrorBoundary crashReporter={services.crashReporter}>
            <AccountGate navigationRef={navigationRef} />
          </ErrorBoundary>
        </ThemeProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
