import { deleteAccountDatabase } from "../db/accountDatabase";
import { scheduleWatchRemoval } from "../features/watch";
import type { Services } from "../services/services";

/** Removes all that this phone holds for a deleted account. Every step is safe to repeat. */
export async function eraseAccount(services: Services, userId: string): Promise<void> {
  await scheduleWatchRemoval(services.preferences, userId, "erase");
  await deleteAccountDatabase(services.sqlite, userId);
  // Last: after a crash above, the token still draws `account_deleted` and the erasure runs again.
  await services.credentials.clear();
}
