import { Directory, File, Paths } from "expo-file-system";

import type { StagingService } from "../services/media";

/** In the document directory, because the system can clear the cache before an upload ends. */
function getDirectory(userId: string): Directory {
  return new Directory(Paths.document, "staged", userId);
}

export const stagingService: StagingService = {
  stageFile: async (userId, fileName, uri) => {
    const directory = getDirectory(userId);
    directory.create({ intermediates: true, idempotent: true });
    const source = new File(uri);
    const destination = new File(directory, fileName);
    if (source.uri !== destination.uri) await source.move(destination, { overwrite: true });
  },
  findUri: async (userId, fileName) => {
    const file = new File(getDirectory(userId), fileName);
    return file.exists ? file.uri : null;
  },
  deleteFilesExcept: async (userId, keptFileNames) => {
    const directory = getDirectory(userId);
    if (!directory.exists) return;
    for (const entry of directory.list()) if (!keptFileNames.includes(entry.name)) entry.delete();
    // Its name is the user id, which must not outlive a deleted account.
    if (keptFileNames.length === 0) directory.delete();
  },
};
