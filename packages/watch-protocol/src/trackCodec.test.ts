import { MAX_POINT_COUNT } from "@spindrift/domain";
import fc from "fast-check";
import { expect, it } from "vitest";

import { createRideTrack } from "../test/rideTrack";
import { writeBlock } from "./block";
import { DecodeError } from "./errors";
import { decodeTrack, encodeTrack } from "./trackCodec";
import { writeVarint } from "./varint";

const optionalNumber = (min, max) => fc.option(fc.double({ min, max, noNaN: true }));
const tracks = fc.array(
  fc.record({
    t: fc.integer({ min: 0, max: 4_000_000_000_000 }),
    lat: optionalNumber(-90, 90),
    lon: optionalNumber(-180, 180),
    speed: optionalNumber(0, 400),
    accuracyM: optionalNumber(0, 10_000),
    hr: fc.option(fc.integer({ min: 0, max: 65_535 })),
  }),
);
const TOLERANCES = { t: 0, hr: 0, lat: 1e-6, lon: 1e-6, speed: 0.01, accuracyM: 0.1 };

function decodeOrReject(bytes) {
  try {
    expect(decodeTrack(bytes).length).toBeLessThanOrEqual(MAX_POINT_COUNT);
  } catch (error) {
    expect(error).toBeInstanceOf(DecodeError);
  }
}

it("round-trips any track within the stated precision", () => {
  fc.assert(
    fc.property(tracks, (track) => {
      const decoded = decodeTrack(encodeTrack(track));
      expect(decoded).toHaveLength(track.length);
      track.forEach((expected, index) => {
        for (const [field, tolerance] of Object.entries(TOLERANCES)) {
          const actual = decoded[index][field];
          expect(actual === null).toBe(expected[field] === null);
          expect(Math.abs(actual - expected[field])).toBeLessThanOrEqual(tolerance);
        }
      });
    }),
  );
});

it("takes at most 8 bytes a point for a noisy 2-hour ride", () => {
  expect(encodeTrack(createRideTrack(7_200)).length / 7_200).toBeLessThanOrEqual(8);
});

it("names the field that is not finite", () => {
  const [point] = createRideTrack(1);
  expect(() => encodeTrack([{ ...point, speed: Number.NaN }])).toThrow("speed must be finite");
});

it("decodes or rejects arbitrary bytes", () => {
  fc.assert(fc.property(fc.uint8Array({ maxLength: 200 }), decodeOrReject), { numRuns: 1_000 });
});

it("decodes or rejects a valid track with any byte changed", () => {
  const encoded = encodeTrack(createRideTrack(50));
  fc.assert(
    fc.property(fc.nat(encoded.length - 1), fc.nat(255), (index, byte) =>
      decodeOrReject(encoded.with(index, byte)),
    ),
    { numRuns: 1_000 },
  );
});

it("rejects a point count above the limit", () => {
  const bytes = [];
  writeVarint(bytes, 2 ** 40);
  expect(() => decodeTrack(Uint8Array.from(bytes))).toThrow("exceeds 100000");
});

it("rejects a column that is larger than its points can be", () => {
  const bytes = [1];
  writeBlock(bytes, new Uint8Array(1_000_000));
  expect(() => decodeTrack(Uint8Array.from(bytes))).toThrow("exceeds 8 bytes");
});
