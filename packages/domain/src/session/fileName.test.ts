import fc from "fast-check";
import { expect, it } from "vitest";

import { createFileName } from "./fileName";

it("removes accents and punctuation", () => {
  expect(createFileName(["Día de Levante!", "2025-05-16"], "gpx")).toBe(
    "dia-de-levante-2025-05-16.gpx",
  );
});

it("returns a non-empty base name for any text", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(createFileName([text], "gpx")).toMatch(/^[a-z0-9][a-z0-9-]{0,59}\.gpx$/);
    }),
  );
});
