import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** True when the phone has no connection. A failed request is reported by its own error. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
