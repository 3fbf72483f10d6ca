import { Reassembler, WatchClient } from "@spindrift/watch-protocol";

import type { BluetoothDevice } from "../../../services/bluetooth";
import type { Services } from "../../../services/services";
import { getPairingStore, type PairingStore } from "../link/pairings";

type PairingRequest = {
  watch: BluetoothDevice;
  accountId: string;
  riderName: string;
  code: string;
};

/** The rider compares the code on both screens. It identifies the request, and is no secret. */
export function createPairingCode(): string {
  return String(Math.floor(Math.random() * 10_000)).padStart(4, "0");
}

/** The watch must first forget an earlier account. WatchRemovalHost is delivering that. */
function waitForRemoval(store: PairingStore, watchId: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.state.subscribe(resolveIfDone);
    function resolveIfDone(): void {
      const isPending = store.state
        .getState()
        .pairings?.some((pairing) => pairing.watchId === watchId && pairing.pendingRemoval);
      if (isPending && !signal.aborted) return;
      unsubscribe();
      resolve();
    }
    signal.addEventListener("abort", resolveIfDone);
    resolveIfDone();
  });
}

/** Resolves once the rider has confirmed on the watch and the pairing is stored. */
export async function pairWatch(
  { watchLink, preferences }: Services,
  { watch, ...request }: PairingRequest,
  { signal, timeoutMs }: { signal: AbortSignal; timeoutMs: number },
): Promise<void> {
  const store = getPairingStore(preferences);
  await waitForRemoval(store, watch.id, signal);

  const transport = await watchLink.connect(watch.id, { signal, isBackground: false });
  const client = new WatchClient(transport, new Reassembler());
  const { pairingKey } = await client
    .request({ type: "pair", ...request }, "paired", { idleTimeoutMs: timeoutMs })
    .finally(() => client.close());

  const { accountId } = request;
  await store.update((pairings) => [
    ...pairings,
    { accountId, pairingKey, watchId: watch.id, watchName: watch.name, pendingRemoval: null },
  ]);
}
