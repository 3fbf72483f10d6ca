import type { Plan, Sport } from "@spindrift/domain";
import dayjs from "dayjs";

import { usePlans } from "./riderData";
import { useNow } from "./useNow";

/** The plan most recently chosen on the phone's current day, optionally of one sport. */
export function useTodaysPlan(sport?: Sport): Plan | undefined {
  const now = useNow();
  return usePlans()
    .filter((plan) => plan.plannedAt !== null && dayjs(plan.plannedAt).isSame(now, "day"))
    .filter((plan) => sport === undefined || plan.sport === sport)
    .sort((first, second) => (second.plannedAt ?? 0) - (first.plannedAt ?? 0))[0];
}
