import type { Reader } from "../../db/database";
import { listRecentAttempts } from "../../repositories/attempts";

/** The tricks whose latest attempt in the 30 days before `now` was a bail. */
export async function findRecentlyBailedIds(reader: Reader, now: number): Promise<Set<string>> {
  const tallies = await listRecentAttempts(reader, now);
  return new Set(
    tallies.filter(({ lastResult }) => lastResult === "bailed").map(({ trickId }) => trickId),
  );
}
