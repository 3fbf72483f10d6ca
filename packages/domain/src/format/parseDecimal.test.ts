import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { parseDecimal } from "./parseDecimal";

describe("parseDecimal", () => {
  it.each([
    [" 12,5 ", 12.5],
    ["12.", 12],
    [",5", 0.5],
    ["−5,6", -5.6],
    ["１２．５", 12.5],
  ])("parses %j as %d", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(["", " ", ",", "1,2,3", "1,000.5", "12 kt", "1e3", "0x10", "Infinity"])(
    "returns null for %j",
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  it("parses a decimal comma like a decimal point", () => {
    fc.assert(
      fc.property(fc.nat(9999), fc.nat(999), (integer, fraction) => {
        expect(parseDecimal(`${integer},${fraction}`)).toBe(Number(`${integer}.${fraction}`));
      }),
    );
  });
});
