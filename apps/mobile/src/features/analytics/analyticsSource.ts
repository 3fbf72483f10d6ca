import type { Bag, HistoryEntry, Sport, Spot, SpotForecast } from "@spindrift/domain";

import type { HeatLayer, HeatSamples } from "./heatSamples";

/** What the panels read: a member's own data, or the example that a free rider sees. */
export type AnalyticsSource = {
  history: readonly HistoryEntry[];
  bag: Bag;
  riderSports: readonly Sport[];
  spots: readonly Spot[];
  forecasts: readonly SpotForecast[];
  isForecastLoading: boolean;
  now: number;
  loadHeatSamples: (sessions: readonly HistoryEntry[], layer: HeatLayer) => Promise<HeatSamples>;
  /** An example's sessions and spots cannot be opened. */
  isExample: boolean;
};
