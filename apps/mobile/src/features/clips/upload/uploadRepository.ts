import type { Schemas } from "../../../api/types";
import type { Database, Reader } from "../../../db/database";
import { deleteRows, findRow, saveRows, selectRows, type Table } from "../../../db/table";

/** Why an upload stopped. The first three are the server's verdict on the file. */
export type UploadFailure =
  | NonNullable<Schemas["UploadTarget"]["failureReason"]>
  | "free_limit_reached"
  | "subscription_required"
  | "compression_failed"
  | "file_missing"
  | "refused";

export type ClipUpload = {
  id: string;
  trickId: string;
  durationMs: number;
  videoFileName: string;
  isCompressed: boolean;
  /** A `cancelled` row stays until the server has freed its slot. */
  state: "pending" | "failed" | "cancelled";
  failure: UploadFailure | null;
  createdAt: number;
};

export const clipUploadTable: Table<ClipUpload> = {
  name: "clip_uploads",
  keyColumn: "id",
  columns: {
    id: "scalar",
    trickId: "scalar",
    durationMs: "scalar",
    videoFileName: "scalar",
    isCompressed: "boolean",
    state: "scalar",
    failure: "scalar",
    createdAt: "scalar",
  },
};

export function getThumbnailFileName(id: string): string {
  return `${id}.jpg`;
}

/** Oldest first. */
export function listUploads(reader: Reader): Promise<ClipUpload[]> {
  return selectRows(reader, clipUploadTable, "ORDER BY createdAt, id");
}

/** Does nothing to a cancelled upload, so a step that ends late cannot revive it. */
export function updateUpload(
  database: Database,
  id: string,
  changes: Partial<ClipUpload>,
): Promise<void> {
  return database.write(async (transaction) => {
    const upload = await findRow(transaction, clipUploadTable, id);
    if (upload && upload.state !== "cancelled")
      await saveRows(transaction, clipUploadTable, [{ ...upload, ...changes }]);
  });
}

export function deleteUpload(database: Database, id: string): Promise<void> {
  return database.write((transaction) => deleteRows(transaction, clipUploadTable, [id]));
}
