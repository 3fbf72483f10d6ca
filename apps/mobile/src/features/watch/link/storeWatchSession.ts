import type { CardAward, TrackPoint } from "@spindrift/domain";
import type { WatchSession } from "@spindrift/watch-protocol";

import type { Database } from "../../../db/database";
import { importSession } from "../../../repositories/sessions";

/** Resolves, with the cards dealt, once the session is durable or is known to be a duplicate. */
export async function storeWatchSession(
  database: Database,
  { attempts, ...session }: WatchSession,
  track: TrackPoint[],
): Promise<CardAward[]> {
  return importSession(
    database,
    { ...session, spotId: null, conditions: null, name: "", source: "watch" },
    track,
    attempts.map((attempt) => ({ ...attempt, sessionId: session.id, edited: false })),
  );
}
