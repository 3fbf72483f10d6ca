import type { WatchClient, WatchStatus } from "@spindrift/watch-protocol";
import { create } from "zustand";

import type { DisconnectReason } from "./keepConnecting";

export type LinkState = {
  /** Null while the watch is disconnected. */
  client: WatchClient | null;
  disconnectReason: DisconnectReason;
  /** The last status that the watch reported. */
  status: WatchStatus | null;
  /** The session that is arriving; `index` counts from 0. */
  transfer: { index: number; count: number; fraction: number } | null;
  /** Sessions that could not be stored. The watch keeps them, and the next connection retries. */
  failedSessionIds: string[];
};

export const useLinkState = create<LinkState>(() => ({
  client: null,
  disconnectReason: "outOfRange",
  status: null,
  transfer: null,
  failedSessionIds: [],
}));
