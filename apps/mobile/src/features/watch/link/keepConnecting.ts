import { LinkError, RefusedError, type Transport, VersionError } from "@spindrift/watch-protocol";

import type { BluetoothState } from "../../../services/bluetooth";
import type { Services } from "../../../services/services";
import { forgetPairing, type WatchPairing } from "./pairings";

const RETRY_DELAY_MS = 2_000;
const MAX_BACKOFF_MS = 16_000;
const LASTING_CONNECTION_MS = 10_000;
/** After an error that another attempt is unlikely to fix. */
const LONG_RETRY_DELAY_MS = 60_000;

export type DisconnectReason = Exclude<BluetoothState, "ready"> | "outOfRange" | "outdated";

type ConnectionOptions = {
  signal: AbortSignal;
  /** The connection is closed when it settles. */
  handleConnection: (transport: Transport) => Promise<void>;
  onDisconnected?: (reason: DisconnectReason) => void;
};

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, signal.aborted ? 0 : delayMs);
    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", finishWaiting);
      resolve();
    }
    signal.addEventListener("abort", finishWaiting);
  });
}

/** Connects to the watch again and again, until `signal` aborts or the watch denies the pairing. */
export async function keepConnecting(
  { watchLink, clock, crashReporter, preferences }: Services,
  { watchId, pairingKey }: WatchPairing,
  { signal, handleConnection, onDisconnected }: ConnectionOptions,
): Promise<void> {
  let failureCount = 0;

  /** Resolves with the delay before the next attempt. */
  async function attemptConnection(): Promise<number> {
    const state = await watchLink.getState();
    if (signal.aborted) return 0;
    onDisconnected?.(state === "ready" ? "outOfRange" : state);
    if (state !== "ready") return RETRY_DELAY_MS;

    let connectedAt: number | null = null;
    try {
      const transport = await watchLink.connect(watchId, { signal, isBackground: true });
      connectedAt = clock.getTime();
      failureCount = 0;
      await handleConnection(transport).finally(transport.close);
    } catch (error) {
      if (!(error instanceof LinkError)) throw error;
    }
    // A watch that is linked to the phone accepts connections also while its app is closed.
    if (connectedAt === null) return Math.min(RETRY_DELAY_MS * 2 ** failureCount++, MAX_BACKOFF_MS);
    // Android runs no timer in the background, so a lasting connection is renewed without one.
    return clock.getTime() - connectedAt >= LASTING_CONNECTION_MS ? 0 : RETRY_DELAY_MS;
  }

  while (!signal.aborted) {
    let delayMs = LONG_RETRY_DELAY_MS;
    try {
      delayMs = await attemptConnection();
    } catch (error) {
      if (error instanceof RefusedError && error.reason === "notPaired") {
        return forgetPairing(preferences, pairingKey);
      }
      if (error instanceof VersionError) onDisconnected?.("outdated");
      else crashReporter.reportError(error);
    }
    if (delayMs > 0) await waitForDelay(delayMs, signal);
  }
}
