import { type CardAward, filterTrack, type TrackPoint } from "@spindrift/domain";
import type { WatchSession } from "@spindrift/watch-protocol";

import type { Database } from "../../../db/database";
import { importSession } from "../../../repositories/sessions";
import { runInSlices } from "../../../scheduling/runInSlices";
import { findSessionContext } from "../../conditions";

/** Resolves, with the cards dealt, once the session is durable or is known to be a duplicate. */
export async function storeWatchSession(
  database: Database,
  { attempts, ...session }: WatchSession,
  track: TrackPoint[],
): Promise<CardAward[]> {
  const { route } = await runInSlices(filterTrack(track));
  const position = route[0] ?? null;
  const context = await findSessionContext(database, { position, at: session.startedAt });
  return importSession(
    database,
    { ...session, ...context, name: "", source: "watch" },
    track,
    attempts.map((attempt) => ({ ...attempt, sessionId: session.id, edited: false })),
  );
}
