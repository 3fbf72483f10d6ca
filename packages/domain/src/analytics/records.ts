import type { HistoryEntry } from "./history";

const RECORD_KINDS = ["topSpeed", "distance", "duration", "landings", "points"] as const;
type RecordKind = (typeof RECORD_KINDS)[number];

export type PersonalRecord = { kind: RecordKind; value: number; session: HistoryEntry };

const VALUE_GETTERS: Record<RecordKind, (session: HistoryEntry) => number> = {
  topSpeed: (session) => session.maxSpeedKmh,
  distance: (session) => session.distanceM,
  duration: (session) => session.endedAt - session.startedAt,
  landings: (session) => session.landedCount,
  points: (session) => session.points,
};

/** `sessions` is oldest first, so the session that set a record keeps it on a tie. Zero is no record. */
export function findPersonalRecords(sessions: readonly HistoryEntry[]): PersonalRecord[] {
  return RECORD_KINDS.flatMap((kind) => {
    let record: PersonalRecord | null = null;
    for (const session of sessions) {
      const value = VALUE_GETTERS[kind](session);
      if (value > (record?.value ?? 0)) record = { kind, value, session };
    }
    return record ?? [];
  });
}
