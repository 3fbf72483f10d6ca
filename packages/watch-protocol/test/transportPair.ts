import { getMaxFrameSize, type Transport, type TransportListener } from "../src/transport";

/** Returns the frames to deliver in place of `frame`, or "cut" to drop the connection. */
export type FrameFilter = (frame: Uint8Array) => Uint8Array[] | "cut";

/** Two connected transports. An oversized frame is rejected, as a GATT write would be. */
export function createTransportPair(
  mtu: number,
  filterFrame: FrameFilter = (frame) => [frame],
): { phone: Transport; watch: Transport } {
  const listeners: TransportListener[] = [];
  let isClosed = false;

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    for (const listener of listeners) listener.onClose();
  }

  function createEnd(index: number): Transport {
    return {
      getMtu: () => mtu,
      listen: (listener) => {
        listeners[index] = listener;
      },
      send: async (frame) => {
        if (isClosed || frame.length > getMaxFrameSize(mtu)) throw new Error("The write failed.");
        const frames = filterFrame(frame);
        if (frames === "cut") return close();
        for (const delivered of frames) listeners[1 - index]?.onFrame(delivered);
      },
      close,
    };
  }

  return { phone: createEnd(0), watch: createEnd(1) };
}
