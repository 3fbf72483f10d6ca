import "../global.css";
import "./i18n/i18n";

import { NavigationContainer } from "@react-navigation/native";
import type { ReactElement } from "react";

import { RootNavigator } from "./navigation/RootNavigator";
import { ServicesContext } from "./services/ServicesContext";
import type { Services } from "./services/services";
import { ThemeProvider } from "./theme/ThemeProvider";

/** The entry point wraps it in a safe-area provider. */
export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <NavigationContainer>
          <RootNavigator />
        </NavigationContainer>
      </ThemeProvider>
    </ServicesContext>
  );
}
