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

/** The session that dealt each card and each gold card. A card that a mark dealt has none. */
function listSessionAwards(reader: Reader): Promise<SessionAward[]> {
  // With min(), SQLite takes the other columns from the row that holds the minimum.
  return reader.query<SessionAward>(
    `WITH landings AS (
       SELECT trickId, sessionId, count(*) AS landCount, min(at) AS firstLandedAt
       FROM attempts WHERE result = 'landed' GROUP BY trickId, sessionId
     ), progress AS (
       SELECT trickId, sessionId,
         sum(landCount) OVER chronology AS landCount, count(*) OVER chronology AS sessionCount
       FROM landings
       WINDOW chronology AS (PARTITION BY trickId ORDER BY firstLandedAt ROWS UNBOUNDED PRECEDING)
     )
     SELECT trickId, sessionId, 'gold' AS kind, min(sessionCount)
     FROM progress WHERE landCount >= ? AND sessionCount >= ? GROUP BY trickId
     UNION ALL
     SELECT trickId, sessionId, 'card', min(firstLandedAt) FROM landings
     WHERE trickId IN (SELECT trickId FROM bag_entries WHERE source = 'session') GROUP BY trickId`,
    [MASTERY_LAND_COUNT, MASTERY_SESSION_COUNT],
  );
}

/** One row for each ended session. SQLite counts the attempts, and no track is read. */
export const historyQuery: LocalQuery<HistoryEntry[]> = {
  key: ["analytics", "history"],
  tableNames: ["sessions", "attempts", "bag_entries"],
  read: async (reader) =>
    createHistory(await listSessionTallies(reader), await listSessionAwards(reader), getTrickBand),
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
