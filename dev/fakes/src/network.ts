import type { NetworkService } from "@spindrift/mobile/src/services/network";

export type FakeNetwork = NetworkService & {
  isConnected: () => boolean;
  setConnected: (isConnected: boolean) => void;
};

/** Wraps `fetch`. While disconnected, new requests fail and responses in flight are lost. */
export function createFakeNetwork(fetch: NetworkService["fetch"]): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  function assertConnected(): void {
    if (!isConnected) throw new TypeError("Network request failed");
  }

  return {
    fetch: async (request, options) => {
      assertConnected();
      const response = await fetch(request, options);
      assertConnected();
      return response;
    },
    subscribe: (listener) => {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    isConnected: () => isConnected,
    setConnected: (value) => {
      if (value === isConnected) return;
      isConnected = value;
      for (const listener of listeners) listener(value);
    },
  };
}
