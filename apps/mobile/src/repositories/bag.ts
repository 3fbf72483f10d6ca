import { findTrick } from "@spindrift/catalog";
import {
  type Bag,
  type BagEntry,
  type CardAward,
  deriveBagEntry,
  findCardAwards,
  type LandingSummary,
  type TrickMark,
} from "@spindrift/domain";

import type { Database, Reader, Transaction } from "../db/database";
import { deleteRows, findRow, saveRows, selectRows, selectRowsIn } from "../db/table";
import { bagEntryTable, markTable } from "../db/tables";
import { replaceOperations } from "../sync/outbox";

function indexByTrickId<Row extends { trickId: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.trickId, row]));
}

/** Omits tricks that a later release added, which another phone of the rider may have synced. */
export async function getBag(reader: Reader): Promise<Bag> {
  const entries = await selectRows(reader, bagEntryTable);
  return indexByTrickId(entries.filter(({ trickId }) => findTrick(trickId)));
}

export function findMark(reader: Reader, trickId: string): Promise<TrickMark | null> {
  return findRow(reader, markTable, trickId);
}

/** Derives the entries of `affectedTrickIds` from marks and attempts. Returns the cards dealt. */
export async function refreshBagEntries(
  transaction: Transaction,
  affectedTrickIds: readonly string[],
): Promise<CardAward[]> {
  const trickIds = [...new Set(affectedTrickIds)];
  if (trickIds.length === 0) return [];

  const previousEntries = indexByTrickId(
    await selectRowsIn(transaction, bagEntryTable, "trickId", trickIds),
  );
  const marks = indexByTrickId(await selectRowsIn(transaction, markTable, "trickId", trickIds));
  const landings = indexByTrickId(
    await transaction.query<LandingSummary & { trickId: string }>(
      `SELECT trickId, count(*) AS landCount, count(DISTINCT sessionId) AS sessionCount, min(at) AS firstLandedAt
       FROM attempts
       WHERE trickId IN (SELECT value FROM json_each(?)) AND result = 'landed'
       GROUP BY trickId`,
      [JSON.stringify(trickIds)],
    ),
  );

  const entries: BagEntry[] = [];
  const removedTrickIds: string[] = [];
  for (const trickId of trickIds) {
    const entry = deriveBagEntry(trickId, marks.get(trickId), landings.get(trickId));
    if (entry) entries.push(entry);
    else if (previousEntries.has(trickId)) removedTrickIds.push(trickId);
  }
  await saveRows(transaction, bagEntryTable, entries);
  await deleteRows(transaction, bagEntryTable, removedTrickIds);
  return entries.flatMap((entry) => findCardAwards(previousEntries.get(entry.trickId), entry));
}

/** A trick that is marked already keeps its first mark. Returns the cards dealt. */
export function markTricksLanded(
  database: Database,
  marks: readonly TrickMark[],
): Promise<CardAward[]> {
  return database.write(async (transaction) => {
    const trickIds = marks.map(({ trickId }) => trickId);
    const existingMarks = indexByTrickId(
      await selectRowsIn(transaction, markTable, "trickId", trickIds),
    );
    const newMarks = marks.filter(({ trickId }) => !existingMarks.has(trickId));
    await saveRows(transaction, markTable, newMarks);
    for (const mark of newMarks) await replaceOperations(transaction, { type: "saveMark", mark });
    return refreshBagEntries(transaction, trickIds);
  });
}

/** The card stays while the trick has a landed attempt. */
export function unmarkTrick(database: Database, trickId: string): Promise<void> {
  return database.write(async (transaction) => {
    await deleteRows(transaction, markTable, [trickId]);
    await replaceOperations(transaction, { type: "deleteMark", trickId });
    await refreshBagEntries(transaction, [trickId]);
  });
}
