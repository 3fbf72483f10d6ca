import type { Account } from "../../../account/account";
import { saveRows, selectRows } from "../../../db/table";
import type { PickedVideo } from "../../../services/media";
import type { Services } from "../../../services/services";
import { type ClipUpload, clipUploadTable, getThumbnailFileName } from "./uploadRepository";

export type UploadContext = { account: Account; services: Services };

export type ClipDraft = PickedVideo & { thumbnailUri: string };

/** Staging shares the row's transaction, so `deleteUnusedFiles` never sees a file without its row. */
export function queueUpload(
  { account: { database, userId }, services }: UploadContext,
  trickId: string,
  draft: ClipDraft,
): Promise<void> {
  const id = services.createId();
  // AVFoundation chooses its parser by the file's extension.
  const extension = /\.\w{2,4}$/.exec(draft.uri)?.[0] ?? ".mp4";
  const upload: ClipUpload = {
    id,
    trickId,
    durationMs: Math.round(draft.durationMs),
    videoFileName: `${id}.original${extension}`,
    isCompressed: false,
    state: "pending",
    failure: null,
    createdAt: services.clock.getTime(),
  };
  return database.write(async (transaction) => {
    await saveRows(transaction, clipUploadTable, [upload]);
    await services.staging.stageFile(userId, upload.videoFileName, draft.uri);
    await services.staging.stageFile(userId, getThumbnailFileName(id), draft.thumbnailUri);
  });
}

/** Deletes the files of finished and cancelled uploads, replaced originals, and a crash's leftovers. */
export function deleteUnusedFiles({ account, services }: UploadContext): Promise<void> {
  return account.database.write(async (transaction) => {
    const uploads = await selectRows(transaction, clipUploadTable, "WHERE state <> 'cancelled'");
    await services.staging.deleteFilesExcept(
      account.userId,
      uploads.flatMap(({ id, videoFileName }) => [videoFileName, getThumbnailFileName(id)]),
    );
  });
}
