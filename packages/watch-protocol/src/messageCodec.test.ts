import fc from "fast-check";
import { deflateSync } from "fflate";
import { expect, it } from "vitest";

import { readBlock } from "./block";
import { DecodeError, VersionError } from "./errors";
import { decodeMessage, encodeMessage } from "./messageCodec";
import { phoneMessageSchema } from "./messages";
import { ByteReader, writeVarint } from "./varint";

const pair = { type: "pair", accountId: "account-1", riderName: "Zoë 🤙", code: "0421" };

it("round-trips text outside ASCII", () => {
  expect(decodeMessage(encodeMessage(pair), phoneMessageSchema)).toEqual(pair);
});

it("rejects another protocol version", () => {
  const bytes = encodeMessage(pair).with(0, 2);
  expect(() => decodeMessage(bytes, phoneMessageSchema)).toThrow(VersionError);
});

it("rejects a message outside its schema", () => {
  const bytes = encodeMessage({ ...pair, code: "12" });
  expect(() => decodeMessage(bytes, phoneMessageSchema)).toThrow(DecodeError);
});

it("rejects arbitrary bytes after a valid version", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300 }), (bytes) => {
      const message = Uint8Array.of(1, ...bytes);
      expect(() => decodeMessage(message, phoneMessageSchema)).toThrow(DecodeError);
    }),
    { numRuns: 2_000 },
  );
});

it("inflates no more than a block's declared size", () => {
  const deflated = deflateSync(new Uint8Array(5_000_000));
  const header = [100];
  writeVarint(header, deflated.length);
  const reader = new ByteReader(Uint8Array.of(...header, ...deflated));
  expect(readBlock(reader, 100).buffer.byteLength).toBe(100);
});
