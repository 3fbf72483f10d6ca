import { createSyncTables } from "./001-sync";
import { createRiderTables } from "./002-rider";
import { createSessionTables } from "./003-sessions";
import { createSnapshotTable } from "./004-conditions";
import { createClipUploadTable } from "./005-clips";
import { createPendingMessageTable } from "./006-chat";

/** Append only: the number of applied migrations is the format version of a rider's database. */
export const MIGRATIONS: readonly string[] = [
  createSyncTables,
  createRiderTables,
  createSessionTables,
  createSnapshotTable,
  createClipUploadTable,
  createPendingMessageTable,
];
