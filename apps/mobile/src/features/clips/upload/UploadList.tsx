import type { ReactElement } from "react";

import { UploadRow } from "./UploadRow";
import { useUploads } from "./useUploads";

/** The signed-in rider's pending and failed uploads: those of one trick, or without `trickId` all. */
export function UploadList({ trickId }: { trickId?: string }): ReactElement[] {
  return useUploads()
    .filter((upload) => !trickId || upload.trickId === trickId)
    .map((upload) => <UploadRow key={upload.id} upload={upload} />);
}
