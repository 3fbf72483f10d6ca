import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useServices } from "../services/ServicesContext";

/** Feeds the connection and foreground state to TanStack Query, where the rest of the app reads them. */
export function useDeviceState(): void {
  const { network } = useServices();

  useEffect(
    () => network.subscribe((isConnected) => onlineManager.setOnline(isConnected)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      focusManager.setFocused(appState === "active"),
    );
    return () => subscription.remove();
  }, []);
}
