import type { TransferOptions, UploadSessionType } from "../services/media";
import type { Services } from "../services/services";
import { ApiError } from "./apiError";
import { readApiError } from "./client";

type FileUpload = {
  uri: string;
  path: string;
  contentType: string;
  token: string;
  sessionType: UploadSessionType;
};

/** Sends a file with PUT, without loading it into JavaScript. Every failure is an `ApiError`. */
export async function uploadFile(
  { apiUrl, media }: Pick<Services, "apiUrl" | "media">,
  { uri, path, contentType, token, sessionType }: FileUpload,
  options?: TransferOptions,
): Promise<void> {
  const headers = { Authorization: `Bearer ${token}`, "Content-Type": contentType };
  const { status, body } = await media
    .uploadFile(uri, { url: `${apiUrl}${path}`, headers, sessionType }, options)
    .catch((error: unknown) => {
      throw new ApiError(0, "network", { cause: error });
    });
  if (status !== 204) throw await readApiError(new Response(body, { status }));
}
