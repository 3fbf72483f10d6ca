import { callApi } from "../api/client";
import type { Reader } from "../db/database";
import { applyChanges } from "./applyChanges";
import type { SyncContext } from "./push";
import { storeServerChanges, takeApplicableChanges } from "./serverChanges";

const PAGE_SIZE = 500;

/** `pulledAt` is null until a pull has reached the last page once. */
export type SyncState = { cursor: number; pulledAt: number | null };

export async function getSyncState(reader: Reader): Promise<SyncState> {
  const [state] = await reader.query<SyncState>("SELECT cursor, pulledAt FROM sync_state");
  if (!state) throw new Error("Table sync_state has no row.");
  return state;
}

/** Commits each page with its cursor, so an interrupted pull continues where it stopped. */
export async function pullChanges({ api, database, clock }: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor } = await getSyncState(database);
    const page = await callApi(
      api.GET("/sync", { params: { query: { cursor, limit: PAGE_SIZE } } }),
    );
    await database.write(async (transaction) => {
      await storeServerChanges(transaction, page.changes);
      // A change held back by an earlier pull may predate a write acknowledged since. It waits
      // for the last page, by which time its successor has replaced it.
      await applyChanges(
        transaction,
        await takeApplicableChanges(transaction, page.hasMore ? cursor : 0),
      );
      await transaction.run("UPDATE sync_state SET cursor = ?, pulledAt = coalesce(?, pulledAt)", [
        page.cursor,
        page.hasMore ? null : clock.getTime(),
      ]);
    });
    hasMore = page.hasMore;
  }
}
