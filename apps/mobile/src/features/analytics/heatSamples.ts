import {
  type AttemptResult,
  countSamples,
  type HistoryEntry,
  type PositionSample,
  sampleTrack,
  selectHeatmapSessions,
} from "@spindrift/domain";

import { ApiError } from "../../api/apiError";
import type { ApiClient } from "../../api/client";
import type { Database } from "../../db/database";
import { loadTrack } from "../../repositories/tracks";
import { listAttemptPositions } from "./queries";

export type HeatLayer = "ride" | AttemptResult;

export type HeatSamples = {
  samples: PositionSample[];
  /** The number of tracks or attempts behind `samples`. */
  sourceCount: number;
  /** Tracks that another device recorded and that could not be downloaded. */
  missingTrackCount: number;
};

/** `sessions` are those of one spot and period. */
export async function loadHeatSamples(
  { database, api }: { database: Database; api: ApiClient },
  sessions: readonly HistoryEntry[],
  layer: HeatLayer,
): Promise<HeatSamples> {
  if (layer !== "ride") {
    const sessionIds = sessions.map(({ id }) => id);
    const samples = await listAttemptPositions(database, sessionIds, layer);
    return { samples, sourceCount: countSamples(samples), missingTrackCount: 0 };
  }

  const result: HeatSamples = { samples: [], sourceCount: 0, missingTrackCount: 0 };
  // In sequence, so that only one decoded track is in memory.
  for (const session of selectHeatmapSessions(sessions)) {
    try {
      result.samples.push(...sampleTrack(await loadTrack(database, api, session)));
      result.sourceCount += 1;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      result.missingTrackCount += 1;
    }
  }
  return result;
}
