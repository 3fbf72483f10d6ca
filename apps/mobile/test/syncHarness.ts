import { createApiClient } from "../src/api/client";
import { openAccountDatabase } from "../src/db/accountDatabase";
import { clearRetryDelays } from "../src/sync/outbox";
import type { SyncContext } from "../src/sync/push";
import { runSyncCycle } from "../src/sync/syncEngine";
import { createTestPhone, type RiderData, type TestPhone } from "./phone";

export type SyncHarness = SyncContext & {
  phone: TestPhone;
  /** One push and pull with every backoff elapsed. */
  runCycle: () => Promise<void>;
};

/** The data layer alone, with `data` already pulled and no engine running. */
export async function createSyncHarness(data: RiderData = {}): Promise<SyncHarness> {
  const phone = createTestPhone(data);
  const database = await openAccountDatabase(phone.sqlite, phone.userId);
  const context = { api: createApiClient(phone.services), database, clock: phone.services.clock };

  async function runCycle(): Promise<void> {
    await clearRetryDelays(database);
    await runSyncCycle(context);
  }

  await runCycle();
  return { ...context, phone, runCycle };
}
