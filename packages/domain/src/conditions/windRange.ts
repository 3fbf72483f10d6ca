import type { Sport, SportRange, WindRange } from "../types";

export const WIND_SPORTS = ["kite", "wing"] as const;
export type WindSport = (typeof WIND_SPORTS)[number];

export const DEFAULT_WIND_RANGES: Record<WindSport, WindRange> = {
  kite: { minKt: 15, maxKt: 25, goodDirs: [] },
  wing: { minKt: 12, maxKt: 28, goodDirs: [] },
};

export function isWindSport(sport: Sport): sport is WindSport {
  return WIND_SPORTS.some((windSport) => windSport === sport);
}

/** Returns the range that a spot sets for `sport`, or else the default range. */
export function getWindRange(sportRanges: readonly SportRange[], sport: WindSport): WindRange {
  const { minKt, maxKt, goodDirs } =
    sportRanges.find((range) => range.sport === sport) ?? DEFAULT_WIND_RANGES[sport];
  return { minKt, maxKt, goodDirs };
}
