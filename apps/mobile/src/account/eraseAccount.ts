import { Image } from "expo-image";

import { hideToast } from "../components/Toast";
import { deleteAccountDatabase, openAccountDatabase } from "../db/accountDatabase";
import { getRecorder } from "../features/recording";
import { scheduleWatchRemoval } from "../features/watch";
import type { Services } from "../services/services";
import { countUnsentData, hasUnsentData } from "./unsentData";

/** The caches are shared by all accounts. A failure is reported and stops nothing. */
async function clearCaches({ sharing, map, crashReporter }: Services): Promise<void> {
  hideToast();
  const tasks = [
    sharing.clearTemporaryFiles(),
    map.clearCache(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ];
  await Promise.all(tasks.map((task) => task.catch(crashReporter.reportError)));
}

/** Removes all that this phone holds for a deleted account. Every step is safe to repeat. */
export async function eraseAccount(services: Services, userId: string): Promise<void> {
  await getRecorder(services).releaseAccount(userId);
  await scheduleWatchRemoval(services.preferences, userId, "erase");
  await deleteAccountDatabase(services.sqlite, userId);
  await services.staging.deleteFilesExcept(userId, []);
  await clearCaches(services);
}

/** For a sign-out. Keeps the database, and returns true, when the server lacks any of its data. */
export async function eraseSyncedData(services: Services, userId: string): Promise<boolean> {
  await getRecorder(services).releaseAccount(userId);
  await clearCaches(services);
  const database = await openAccountDatabase(services.sqlite, userId);
  if (hasUnsentData(await countUnsentData(database))) return true;
  await deleteAccountDatabase(services.sqlite, userId);
  await services.staging.deleteFilesExcept(userId, []);
  return false;
}
