import type { PeripheralService, PeripheralState } from "@spindrift/watch/src/services/services";
import type { Transport } from "@spindrift/watch-protocol";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createRadioTransport, type Radio } from "./radio";

export type FakePeripheral = PeripheralService & { store: StoreApi<{ state: PeripheralState }> };

/** The watch's end of the stand-in link. It holds one connection at a time. */
export function createFakePeripheral(radio: Radio): FakePeripheral {
  const store = createStore<{ state: PeripheralState }>(() => ({ state: "advertising" }));

  return {
    store,
    start: ({ onStateChange, onConnection }) => {
      let connection: { id: string; transport: Transport } | undefined;

      function applyState(): void {
        const { state } = store.getState();
        onStateChange(state);
        if (state === "advertising") radio.post({ type: "advertise" });
        else connection?.transport.close();
      }

      const unsubscribeFromRadio = radio.subscribe((message) => {
        if (store.getState().state !== "advertising") return;
        if (message.type === "scan") radio.post({ type: "scanResponse" });
        if (message.type !== "connect" || message.connectionId === connection?.id) return;
        const { connectionId } = message;
        connection?.transport.close();
        connection = { id: connectionId, transport: createRadioTransport(radio, connectionId) };
        onConnection(connection.transport);
        radio.post({ type: "accept", connectionId });
      });
      const unsubscribeFromStore = store.subscribe(applyState);
      applyState();

      return () => {
        unsubscribeFromRadio();
        unsubscribeFromStore();
        connection?.transport.close();
      };
    },
  };
}
