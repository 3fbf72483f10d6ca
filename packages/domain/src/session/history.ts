import { getLocalMonthKey } from "../format/localTime";
import type { Measurement } from "../format/measurements";
import { MINUTE_MS } from "../time";
import type { Session } from "../types";

export type SessionMonth<Item> = { monthKey: string; sessions: Item[] };

/** Groups by each session's own local month, newest month first, and keeps the order within one. */
export function groupSessionsByMonth<Item extends Pick<Session, "startedAt" | "timeZone">>(
  sessions: readonly Item[],
): SessionMonth<Item>[] {
  const months = new Map<string, SessionMonth<Item>>();
  for (const session of sessions) {
    const monthKey = getLocalMonthKey(session.startedAt, session.timeZone);
    const month = months.get(monthKey) ?? { monthKey, sessions: [] };
    month.sessions.push(session);
    months.set(monthKey, month);
  }
  return [...months.values()].sort((first, second) => (first.monthKey < second.monthKey ? 1 : -1));
}

/** "45 s", "42 min" or "1:24 h". */
export function formatSessionDuration(durationMs: number): Measurement {
  const totalMinutes = Math.floor(durationMs / MINUTE_MS);
  if (totalMinutes < 1) return { value: String(Math.floor(durationMs / 1000)), unit: "s" };
  if (totalMinutes < 60) return { value: String(totalMinutes), unit: "min" };
  const minutes = String(totalMinutes % 60).padStart(2, "0");
  return { value: `${Math.floor(totalMinutes / 60)}:${minutes}`, unit: "h" };
}
