import { type Attempt, DAY_MS, MINUTE_MS } from "@spindrift/domain";
import fc from "fast-check";

import type { Schemas } from "../src/api/types";
import { buildAttempt, buildSession } from "./builders";

export const HISTORY_TRICK_ID = "kite-back-roll";

type History = { sessions: Schemas["Session"][]; attempts: Attempt[] };

const resultsArbitrary = fc.array(fc.constantFrom("landed", "bailed"), { maxLength: 4 });

/** Up to 40 sessions of one trick. Sessions and attempts are oldest first. */
export const trickHistoryArbitrary: fc.Arbitrary<History> = fc
  .array(resultsArbitrary, { maxLength: 40, size: "max" })
  .map((sessionResults) => {
    const history: History = { sessions: [], attempts: [] };
    for (const [day, results] of sessionResults.entries()) {
      const session = buildSession({ startedAt: Date.parse("2026-01-01") + day * DAY_MS });
      history.sessions.push(session);
      for (const [minute, result] of results.entries()) {
        const at = session.startedAt + minute * MINUTE_MS;
        history.attempts.push(buildAttempt(session, { trickId: HISTORY_TRICK_ID, result, at }));
      }
    }
    return history;
  });
