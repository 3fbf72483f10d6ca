import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import type { NetworkService } from "../services/network";

export function createNetworkService(): NetworkService {
  // The reachability probe contacts a third party, and only `isConnected` is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS delivers no network change to a backgrounded app.
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") void NetInfo.refresh();
  });

  return {
    fetch: (request, options) => fetch(request, options),
    // `isConnected` is null while unknown; a request then decides.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
