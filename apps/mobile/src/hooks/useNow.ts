import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "../services/ServicesContext";

/** The current time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = 60_000): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getTime);

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getTime());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}
