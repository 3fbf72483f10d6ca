import fc from "fast-check";
import { expect, it } from "vitest";

import { decodeFrame, encodeFrame, MAX_MESSAGE_SIZE } from "./frame";

const offset = fc.nat(MAX_MESSAGE_SIZE);
const frames = fc.oneof(
  fc.record({
    type: fc.constant("offer"),
    sequence: fc.nat(255),
    round: fc.nat(255),
    size: fc.integer({ min: 1, max: MAX_MESSAGE_SIZE }),
    checksum: fc.integer({ min: 0, max: 2 ** 32 - 1 }),
  }),
  fc.record({ type: fc.constant("data"), offset, payload: fc.uint8Array({ minLength: 1 }) }),
  fc.record({ type: fc.constant("ack"), round: fc.nat(255), offset }),
);

it("round-trips every frame", () => {
  fc.assert(
    fc.property(frames, (frame) => {
      expect(decodeFrame(encodeFrame(frame))).toEqual(frame);
    }),
  );
});

it("drops a frame with a flipped bit", () => {
  fc.assert(
    fc.property(frames, fc.nat(), (frame, bitIndex) => {
      const bytes = encodeFrame(frame);
      bytes[(bitIndex >> 3) % bytes.length] ^= 1 << (bitIndex % 8);
      expect(decodeFrame(bytes)).toBeNull();
    }),
  );
});

it("never throws on arbitrary bytes", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 512 }), (bytes) => {
      expect(() => decodeFrame(bytes)).not.toThrow();
    }),
    { numRuns: 2_000 },
  );
});

it("drops an offer above the message size limit", () => {
  const offer = { type: "offer", sequence: 1, round: 1, checksum: 0, size: MAX_MESSAGE_SIZE + 1 };
  expect(decodeFrame(encodeFrame(offer))).toBeNull();
});
