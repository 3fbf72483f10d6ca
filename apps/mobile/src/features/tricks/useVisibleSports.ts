import type { Sport } from "@spindrift/domain";
import { useMemo } from "react";

import { useProfile } from "../../hooks/riderData";

/** The rider's sports, plus `linkedSport` when a link opened a sport that they do not ride. */
export function useVisibleSports(linkedSport: Sport | undefined): readonly Sport[] {
  const { sports } = useProfile();
  return useMemo(
    () => (linkedSport && !sports.includes(linkedSport) ? [...sports, linkedSport] : sports),
    [sports, linkedSport],
  );
}
