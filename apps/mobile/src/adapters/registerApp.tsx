import { registerRootComponent } from "expo";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "../App";
import { getRecorder } from "../features/recording";
import type { Services } from "../services/services";

/** Starts the app on a phone. The production and development entry points share it. */
export function registerApp(services: Services): void {
  // A background launch for the location task mounts no component, so the recorder starts here.
  getRecorder(services);
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  ));
}
