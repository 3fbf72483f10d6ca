import type { Page } from "@playwright/test";

import type { Rider } from "./riders";

/** Makes every statement on `tableName` fail, until the returned function is called. */
export async function breakTable(
  page: Page,
  rider: Rider,
  tableName: string,
): Promise<() => Promise<void>> {
  function renameTable(from: string, to: string): Promise<void> {
    return page.evaluate(({ userId, sql }) => window.spindrift.runSql(userId, sql), {
      userId: rider.profile.id,
      sql: `ALTER TABLE ${from} RENAME TO ${to}`,
    });
  }
  await renameTable(tableName, "broken_table");
  return () => renameTable("broken_table", tableName);
}

/** Keeps every later local read loading, until the page is reloaded. */
export function lockDatabase(page: Page, rider: Rider): Promise<void> {
  return page.evaluate((userId) => window.spindrift.lockDatabase(userId), rider.profile.id);
}
