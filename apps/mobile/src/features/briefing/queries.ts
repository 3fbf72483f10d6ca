import { DAY_MS, RECENT_BAIL_DAY_COUNT, type RecentAttempts } from "@spindrift/domain";

import type { Reader } from "../../db/database";

/** One row for each trick that was tried in a session of the 30 days before `now`. */
export function listRecentAttempts(reader: Reader, now: number): Promise<RecentAttempts[]> {
  // With max(), SQLite takes `result` from the row that holds the maximum.
  return reader.query<RecentAttempts>(
    `SELECT trickId, count(*) AS attemptCount, sum(result = 'landed') AS landedCount,
       max(at) AS lastAttemptAt, result AS lastResult
     FROM attempts WHERE sessionId IN (SELECT id FROM sessions WHERE startedAt >= ?)
     GROUP BY trickId`,
    [now - RECENT_BAIL_DAY_COUNT * DAY_MS],
  );
}
