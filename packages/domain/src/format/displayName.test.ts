import { expect, it } from "vitest";

import { parseDisplayName } from "./displayName";

it("collapses white space and control characters", () => {
  expect(parseDisplayName("  Zoë \n\u0000 O'Neil ")).toBe("Zoë O'Neil");
});

it("counts an emoji as one character", () => {
  expect(parseDisplayName("🌊".repeat(30))).toBe("🌊".repeat(30));
});

it.each(["", " M ", "m".repeat(31)])("refuses the length of %j", (text) => {
  expect(parseDisplayName(text)).toBeNull();
});
