import { Reassembler, type Transport, WatchClient } from "@spindrift/watch-protocol";
import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "../../../services/ServicesContext";
import { keepConnecting } from "./keepConnecting";
import { forgetPairing, getPairingStore, type WatchPairing } from "./pairings";

function PendingRemoval({ pairing }: { pairing: WatchPairing }): null {
  const services = useServices();
  useEffect(() => {
    const { accountId, pairingKey, pendingRemoval } = pairing;
    async function handleConnection(transport: Transport): Promise<void> {
      const client = new WatchClient(transport, new Reassembler());
      await client.request({ type: "hello", accountId, pairingKey }, "status");
      const shouldEraseSessions = pendingRemoval === "erase";
      await client.request({ type: "unpair", shouldEraseSessions }, "done");
      client.close();
      await forgetPairing(services.preferences, pairingKey);
    }
    const lifetime = new AbortController();
    keepConnecting(services, pairing, { signal: lifetime.signal, handleConnection }).catch(
      services.crashReporter.reportError,
    );
    return () => lifetime.abort();
  }, [services, pairing]);
  return null;
}

/** Loads the pairings and delivers pending removals. It runs whether or not a rider is signed in. */
export function WatchRemovalHost(): ReactElement {
  const { preferences, crashReporter } = useServices();
  const store = getPairingStore(preferences);
  const { pairings } = useStore(store.state);
  useEffect(() => void store.load().catch(crashReporter.reportError), [store, crashReporter]);
  return (
    <>
      {pairings
        ?.filter(({ pendingRemoval }) => pendingRemoval)
        .map((pairing) => (
          <PendingRemoval key={pairing.pairingKey} pairing={pairing} />
        ))}
    </>
  );
}
