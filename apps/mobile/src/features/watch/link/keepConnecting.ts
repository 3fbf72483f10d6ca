import { LinkError, RefusedError, type Transport, VersionError } from "@spindrift/watch-protocol";

import type { BluetoothState } from "../../../services/bluetooth";
import type { Services } from "../../../services/services";
import { forgetPairing, type WatchPairing } from "./pairings";

const RETRY_DELAY_MS = 2_000;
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

async function connectOnce(
  { watchLink }: Services,
  { watchId }: WatchPairing,
  { signal, handleConnection, onDisconnected }: ConnectionOptions,
): Promise<void> {
  const state = await watchLink.getState();
  if (signal.aborted) return;
  onDisconnected?.(state === "ready" ? "outOfRange" : state);
  if (state !== "ready") return;
  const transport = await watchLink.connect(watchId, { signal, isBackground: true });
  await handleConnection(transport).finally(transport.close);
}

/** Connects to the watch again and again, until `signal` aborts or the watch denies the pairing. */
export async function keepConnecting(
  services: Services,
  pairing: WatchPairing,
  options: ConnectionOptions,
): Promise<void> {
  while (!options.signal.aborted) {
    let delayMs = RETRY_DELAY_MS;
    try {
      await connectOnce(services, pairing, options);
    } catch (error) {
      if (error instanceof RefusedError && error.reason === "notPaired") {
        return forgetPairing(services.preferences, pairing.pairingKey);
      }
      if (error instanceof VersionError) options.onDisconnected?.("outdated");
      else if (!(error instanceof LinkError)) services.crashReporter.reportError(error);
      if (!(error instanceof LinkError)) delayMs = LONG_RETRY_DELAY_MS;
    }
    await waitForDelay(delayMs, options.signal);
  }
}
