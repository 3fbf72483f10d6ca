import type { LocalQuery } from "../../../db/localQuery";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import { type ClipUpload, clipUploadTable, listUploads } from "./uploadRepository";

const uploadsQuery: LocalQuery<ClipUpload[]> = {
  key: ["clipUploads"],
  tableNames: [clipUploadTable.name],
  read: listUploads,
};

/** The rider's pending and failed uploads, oldest first. */
export function useUploads(): ClipUpload[] {
  return (useLocalQuery(uploadsQuery).data ?? []).filter(({ state }) => state !== "cancelled");
}
