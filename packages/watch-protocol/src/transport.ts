export const GATT_UUIDS = {
  service: "5d1f0001-8c1e-4b7a-9f43-7370696e6472",
  /** Written by the phone, with response. */
  phoneToWatch: "5d1f0002-8c1e-4b7a-9f43-7370696e6472",
  /** Notified by the watch. */
  watchToPhone: "5d1f0003-8c1e-4b7a-9f43-7370696e6472",
} as const;

const ATT_HEADER_SIZE = 3;
const MAX_ATTRIBUTE_SIZE = 512;

export function getMaxFrameSize(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_SIZE, MAX_ATTRIBUTE_SIZE);
}

export type TransportListener = { onFrame: (frame: Uint8Array) => void; onClose: () => void };

/** One connection. It keeps frames in order, but may lose, corrupt or duplicate them. */
export type Transport = {
  getMtu: () => number;
  /** Called once, before the first `send`. */
  listen: (listener: TransportListener) => void;
  /** Never called again before the previous call has settled. */
  send: (frame: Uint8Array) => Promise<void>;
  close: () => void;
};
