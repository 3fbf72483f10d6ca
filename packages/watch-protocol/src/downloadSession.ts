import type { TrackPoint } from "@spindrift/domain";

import type { WatchSession } from "./documents";
import { decodeTrack } from "./trackCodec";
import type { WatchClient } from "./watchClient";

type DownloadOptions = {
  /** Must be durable when it resolves, and must ignore an id that it has stored before. */
  storeSession: (session: WatchSession, track: TrackPoint[]) => Promise<void>;
  onProgress?: (fraction: number) => void;
};

/** Moves one session to the phone. The watch keeps its copy unless `storeSession` resolves. */
export async function downloadSession(
  client: WatchClient,
  sessionId: string,
  { storeSession, onProgress }: DownloadOptions,
): Promise<void> {
  const response = await client.request({ type: "getSession", sessionId }, "session", {
    onProgress,
  });
  await storeSession(response.session, decodeTrack(response.attachment));
  await client.request({ type: "acknowledgeSession", sessionId }, "done");
}
