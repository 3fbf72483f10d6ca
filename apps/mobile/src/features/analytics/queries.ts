import { getTrickBand } from "@spindrift/catalog";
import {
  type AttemptResult,
  createHistory,
  type HistoryEntry,
  MASTERY_LAND_COUNT,
  MASTERY_SESSION_COUNT,
  type PositionSample,
  type SessionAward,
  type SessionTally,
} from "@spindrift/domain";

import type { Reader } from "../../db/database";
import type { LocalQuery } from "../../db/localQuery";

/** Attempts within 1 / 10,000 of a degree, about 11 m, share a row. */
const CELLS_PER_DEGREE = 10_000;

function listSessionTallies(reader: Reader): Promise<SessionTally[]> {
  return reader.query<SessionTally>(
    `SELECT id, sport, spotId, startedAt, endedAt, timeZone, distanceM, maxSpeedKmh, pointCount,
       conditions ->> 'windKt' AS windKt,
       (SELECT count(*) FROM attempts WHERE sessionId = sessions.id) AS attemptCount,
       (SELECT count(*) FROM attempts WHERE sessionId = sessions.id AND result = 'landed') AS landedCount
     FROM sessions WHERE state != 'recording'`,
  );
}

/** The landings of the outer query's `entry`, in the order of the `attempts_by_trick` index. */
const ENTRY_LANDINGS = "attempts WHERE trickId = entry.trickId AND result = 'landed' ORDER BY at";

/** The session that dealt each card. A card that a mark dealt has none. */
function listCardAwards(reader: Reader): Promise<SessionAward[]> {
  return reader.query<SessionAward>(
    `SELECT entry.trickId, sessions.id AS sessionId, 'card' AS kind
     FROM bag_entries AS entry
     JOIN sessions ON sessions.id = (SELECT sessionId FROM ${ENTRY_LANDINGS} LIMIT 1)
     WHERE entry.source = 'session'`,
  );
}

/** Gold is dealt by the later of the sessions that reached the landing count and the session count. */
function listGoldAwards(reader: Reader): Promise<SessionAward[]> {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  return reader.query<SessionAward>(
    `SELECT entry.trickId, sessions.id AS sessionId, 'gold' AS kind, max(sessions.startedAt)
     FROM bag_entries AS entry
     JOIN sessions ON sessions.id IN (
       (SELECT sessionId FROM ${ENTRY_LANDINGS} LIMIT 1 OFFSET ?),
       (SELECT DISTINCT sessionId FROM ${ENTRY_LANDINGS} LIMIT 1 OFFSET ?)
     )
     WHERE entry.state = 'mastered' GROUP BY entry.trickId`,
    [MASTERY_LAND_COUNT - 1, MASTERY_SESSION_COUNT - 1],
  );
}

/** One row for each ended session. SQLite counts the attempts, and no track is read. */
export const historyQuery: LocalQuery<HistoryEntry[]> = {
  key: ["analytics", "history"],
  tableNames: ["sessions", "attempts", "bag_entries"],
  read: async (reader) => {
    const awards = [...(await listCardAwards(reader)), ...(await listGoldAwards(reader))];
    return createHistory(await listSessionTallies(reader), awards, getTrickBand);
  },
};

export function listAttemptPositions(
  reader: Reader,
  sessionIds: readonly string[],
  result: AttemptResult,
): Promise<PositionSample[]> {
  return reader.query<PositionSample>(
    `SELECT avg(lat) AS lat, avg(lon) AS lon, count(*) AS count FROM attempts
     WHERE sessionId IN (SELECT value FROM json_each(?)) AND result = ? AND lat IS NOT NULL
     GROUP BY round(lat * ${CELLS_PER_DEGREE}), round(lon * ${CELLS_PER_DEGREE})`,
    [JSON.stringify(sessionIds), result],
  );
}
