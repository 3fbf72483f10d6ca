import {
  type HistoryEntry,
  offsetPosition,
  selectHeatmapSessions,
  sumSessions,
} from "@spindrift/domain";

import type { HeatLayer, HeatSamples } from "../heatSamples";
import { EXAMPLE_POSITIONS } from "./exampleRider";

const RIDE_SAMPLE_COUNT = 600;
const GOLDEN_ANGLE_RAD = 2.399963;

/** The centre of each layer, in metres from the spot's pin, and its radius. */
const AREAS: Record<HeatLayer, { eastM: number; northM: number; radiusM: number }> = {
  ride: { eastM: -560, northM: -260, radiusM: 460 },
  landed: { eastM: -320, northM: -180, radiusM: 220 },
  bailed: { eastM: -700, northM: -380, radiusM: 260 },
};

/** A spiral of positions off the beach, densest at its centre. */
export function createExampleHeatSamples(
  sessions: readonly HistoryEntry[],
  layer: HeatLayer,
): HeatSamples {
  const pin = sessions[0]?.spotId === "away" ? EXAMPLE_POSITIONS.away : EXAMPLE_POSITIONS.home;
  const { attemptCount, landedCount } = sumSessions(sessions);
  const counts = {
    ride: RIDE_SAMPLE_COUNT,
    landed: landedCount,
    bailed: attemptCount - landedCount,
  };
  const { eastM, northM, radiusM } = AREAS[layer];
  const samples = Array.from({ length: counts[layer] }, (_, index) => {
    const distanceM = (radiusM * index) / counts[layer];
    const alongM = distanceM * Math.cos(index * GOLDEN_ANGLE_RAD);
    const acrossM = distanceM * Math.sin(index * GOLDEN_ANGLE_RAD) * 0.4;
    return { ...offsetPosition(pin, eastM + alongM, northM + alongM * 0.4 + acrossM), count: 1 };
  });
  const sourceCount = layer === "ride" ? selectHeatmapSessions(sessions).length : samples.length;
  return { samples, sourceCount, missingTrackCount: 0 };
}
