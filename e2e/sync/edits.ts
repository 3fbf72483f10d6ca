import type { Attempt } from "@spindrift/domain";
import type { Database } from "@spindrift/mobile/src/db/database";
import { selectRows } from "@spindrift/mobile/src/db/table";
import { attemptTable, sessionTable } from "@spindrift/mobile/src/db/tables";
import { deleteAttempt, saveAttempt } from "@spindrift/mobile/src/repositories/attempts";
import { markTricksLanded, unmarkTrick } from "@spindrift/mobile/src/repositories/bag";
import {
  deleteSession,
  importSession,
  updateSession,
} from "@spindrift/mobile/src/repositories/sessions";
import { deleteSpot, listSpots, saveSpot } from "@spindrift/mobile/src/repositories/spots";
import {
  buildAttempt,
  buildMark,
  buildSession,
  buildSpot,
  buildTrack,
} from "@spindrift/mobile/test/builders";
import fc from "fast-check";

export const editArbitrary = fc.record({
  type: fc.constantFrom(
    ...(["addSession", "addSession", "renameSession", "deleteSession"] as const),
    ...(["addAttempt", "flipAttempt", "flipAttempt", "deleteAttempt"] as const),
    ...(["mark", "unmark", "addSpot", "deleteSpot"] as const),
  ),
  trickId: fc.constantFrom("kite-pop", "kite-back-roll"),
  index: fc.nat(99),
});

export type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the riders did, from which the surviving rows follow whatever the order of syncs. */
export class EditLog {
  /** By session or attempt id: its session, and each phone's last name or result for it. */
  private readonly rows = new Map<
    string,
    { sessionId: string; initial: string; lastByPhone: Map<number, string> }
  >();
  private readonly deletedIds = new Set<string>();

  recordCreation(id: string, sessionId: string, value: string): void {
    this.rows.set(id, { sessionId, initial: value, lastByPhone: new Map() });
  }

  recordUpdate(id: string, phoneIndex: number, value: string): void {
    this.rows.get(id)!.lastByPhone.set(phoneIndex, value);
  }

  recordDeletion(id: string): void {
    this.deletedIds.add(id);
  }

  /** For each row that must survive, the values that it may end with. */
  getExpectedValues(): Map<string, string[]> {
    const survivors = [...this.rows].filter(
      ([id, { sessionId }]) => !this.deletedIds.has(id) && !this.deletedIds.has(sessionId),
    );
    return new Map(
      survivors.map(([id, { initial, lastByPhone }]) => [
        id,
        lastByPhone.size > 0 ? [...lastByPhone.values()] : [initial],
      ]),
    );
  }
}

export async function applyEdit(
  database: Database,
  phoneIndex: number,
  { type, trickId, index }: Edit,
  log: EditLog,
): Promise<void> {
  const pickRow = <Row>(rows: Row[]): Row | undefined => rows[index % rows.length];
  const session = pickRow(await selectRows(database, sessionTable, "ORDER BY startedAt"));
  const attempt = pickRow(
    await selectRows(
      database,
      attemptTable,
      "WHERE sessionId IN (SELECT id FROM sessions) ORDER BY at",
    ),
  );
  const spot = pickRow(await listSpots(database));
  const logAttempt = ({ id, sessionId, result }: Attempt): void =>
    log.recordCreation(id, sessionId, result);

  if (type === "addSession") {
    const details = buildSession({
      startedAt: Date.UTC(2026, 0, 1 + index),
      spotId: spot?.id ?? null,
    });
    const attempts = [1, 2, 3, 4].map((minute) =>
      buildAttempt(details, { trickId, at: details.startedAt + minute * 60_000 }),
    );
    await importSession(database, details, buildTrack(details.startedAt, 5), attempts);
    log.recordCreation(details.id, details.id, details.name);
    attempts.forEach(logAttempt);
  } else if (type === "renameSession" && session) {
    await updateSession(database, session.id, { name: `Session ${index}` });
    log.recordUpdate(session.id, phoneIndex, `Session ${index}`);
  } else if (type === "deleteSession" && session) {
    await deleteSession(database, session.id);
    log.recordDeletion(session.id);
  } else if (type === "addAttempt" && session) {
    const addedAttempt = buildAttempt(session, { trickId, at: session.startedAt + index });
    await saveAttempt(database, addedAttempt);
    logAttempt(addedAttempt);
  } else if (type === "flipAttempt" && attempt) {
    const result = attempt.result === "landed" ? "bailed" : "landed";
    await saveAttempt(database, { ...attempt, result, edited: true });
    log.recordUpdate(attempt.id, phoneIndex, result);
  } else if (type === "deleteAttempt" && attempt) {
    await deleteAttempt(database, attempt.id);
    log.recordDeletion(attempt.id);
  } else if (type === "mark") {
    await markTricksLanded(database, [
      buildMark(trickId, { markedAt: Date.UTC(2026, 0, 1 + index) }),
    ]);
  } else if (type === "unmark") {
    await unmarkTrick(database, trickId);
  } else if (type === "addSpot") {
    await saveSpot(database, buildSpot({ name: `Spot ${index}` }), { isHome: true });
  } else if (type === "deleteSpot" && spot) {
    await deleteSpot(database, spot.id);
  }
}
