import { computeChecksum } from "./checksum";

export const MAX_MESSAGE_SIZE = 2 * 1024 * 1024;

/** Announces a message and asks how much of it the receiver holds. */
export type OfferFrame = {
  type: "offer";
  /** Distinguishes consecutive messages with equal content. Wraps at 256. */
  sequence: number;
  /** Echoed by the acknowledgement. Wraps at 256. */
  round: number;
  size: number;
  checksum: number;
};
export type DataFrame = { type: "data"; offset: number; payload: Uint8Array };
export type AckFrame = { type: "ack"; round: number; offset: number };
export type Frame = OfferFrame | DataFrame | AckFrame;

const TYPE_CODES = { offer: 1, data: 2, ack: 3 } as const;
const OFFER_BODY_SIZE = 10;
const ACK_BODY_SIZE = 5;
const DATA_HEADER_SIZE = 4;
const TRAILER_SIZE = 2;
export const DATA_FRAME_OVERHEAD = DATA_HEADER_SIZE + TRAILER_SIZE;

function encodeUint(value: number, size: number): number[] {
  return Array.from({ length: size }, (_, index) => (value >>> (8 * index)) & 0xff);
}

function decodeUint(bytes: Uint8Array, offset: number, size: number): number {
  return bytes.subarray(offset, offset + size).reduceRight((value, byte) => value * 256 + byte, 0);
}

function encodeFields(frame: Frame): number[] {
  switch (frame.type) {
    case "offer":
      return [
        frame.sequence,
        frame.round,
        ...encodeUint(frame.size, 3),
        ...encodeUint(frame.checksum, 4),
      ];
    case "data":
      return [...encodeUint(frame.offset, 3), ...frame.payload];
    case "ack":
      return [frame.round, ...encodeUint(frame.offset, 3)];
  }
}

export function encodeFrame(frame: Frame): Uint8Array {
  const body = Uint8Array.from([TYPE_CODES[frame.type], ...encodeFields(frame)]);
  return Uint8Array.from([...body, ...encodeUint(computeChecksum(body), TRAILER_SIZE)]);
}

/** Returns null for a corrupt or unknown frame, which the link treats as lost. */
export function decodeFrame(bytes: Uint8Array): Frame | null {
  const body = bytes.subarray(0, -TRAILER_SIZE);
  if (decodeUint(bytes, body.length, TRAILER_SIZE) !== (computeChecksum(body) & 0xffff)) {
    return null;
  }
  if (body[0] === TYPE_CODES.offer && body.length === OFFER_BODY_SIZE) {
    const size = decodeUint(body, 3, 3);
    if (size === 0 || size > MAX_MESSAGE_SIZE) return null;
    return {
      type: "offer",
      sequence: decodeUint(body, 1, 1),
      round: decodeUint(body, 2, 1),
      size,
      checksum: decodeUint(body, 6, 4),
    };
  }
  if (body[0] === TYPE_CODES.data && body.length > DATA_HEADER_SIZE) {
    return { type: "data", offset: decodeUint(body, 1, 3), payload: body.slice(DATA_HEADER_SIZE) };
  }
  if (body[0] === TYPE_CODES.ack && body.length === ACK_BODY_SIZE) {
    return { type: "ack", round: decodeUint(body, 1, 1), offset: decodeUint(body, 2, 3) };
  }
  return null;
}
