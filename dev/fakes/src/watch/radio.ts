import type { Transport, TransportListener } from "@spindrift/watch-protocol";

const MTU = 185;

export type RadioMessage =
  | { type: "scan" | "scanResponse" | "advertise" }
  | { type: "connect" | "accept" | "disconnect"; connectionId: string }
  | { type: "frame"; connectionId: string; frame: Uint8Array };

/** One device's end of the stand-in for Bluetooth. A device does not hear its own messages. */
export type Radio = {
  post: (message: RadioMessage) => void;
  subscribe: (listener: (message: RadioMessage) => void) => () => void;
};

/** A phone's and a watch's radio in one process. Delivery is asynchronous and ordered. */
export function createRadioPair(): { phone: Radio; watch: Radio } {
  type Listeners = Set<(message: RadioMessage) => void>;
  function createRadio(own: Listeners, other: Listeners): Radio {
    return {
      post: (message) =>
        void Promise.resolve().then(() => {
          for (const listener of [...other]) listener(message);
        }),
      subscribe: (listener) => {
        own.add(listener);
        return () => void own.delete(listener);
      },
    };
  }
  const phoneListeners: Listeners = new Set();
  const watchListeners: Listeners = new Set();
  return {
    phone: createRadio(phoneListeners, watchListeners),
    watch: createRadio(watchListeners, phoneListeners),
  };
}

export function createRadioTransport(
  radio: Radio,
  connectionId: string,
  getFrameDelayMs: () => number = () => 0,
): Transport {
  let listener: TransportListener | undefined;
  let isClosed = false;

  const unsubscribe = radio.subscribe((message) => {
    // A watch advertises anew only when its app has restarted, which ends its connections.
    if (message.type === "advertise") close();
    if (!("connectionId" in message) || message.connectionId !== connectionId) return;
    if (message.type === "frame") listener?.onFrame(message.frame);
    if (message.type === "disconnect") close();
  });

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    unsubscribe();
    radio.post({ type: "disconnect", connectionId });
    listener?.onClose();
  }

  return {
    getMtu: () => MTU,
    listen: (newListener) => {
      listener = newListener;
    },
    send: async (frame) => {
      const delayMs = getFrameDelayMs();
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (isClosed) throw new Error(`Connection ${connectionId} is closed.`);
      radio.post({ type: "frame", connectionId, frame });
    },
    close,
  };
}
