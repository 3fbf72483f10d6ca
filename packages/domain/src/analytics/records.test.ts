import { describe, expect, it } from "vitest";

import { computeTestAnalytics } from "../../test/analytics";
import { HOUR_MS } from "../time";

describe("records", () => {
  it("come from all time, and stay with the session that set them", () => {
    expect(
      computeTestAnalytics().records.map(({ kind, value, session }) => [kind, value, session.id]),
    ).toEqual([
      ["topSpeed", 50, "2026-05-01"],
      ["distance", 25_000, "2026-06-16"],
      ["duration", 2 * HOUR_MS, "2026-06-16"],
      ["landings", 8, "2026-06-01"],
      ["points", 3, "2026-06-01"],
    ]);
  });

  it("omit a kind whose best is zero", () => {
    const kinds = computeTestAnalytics({ sport: "wake" }).records.map(({ kind }) => kind);
    expect(kinds).toEqual(["topSpeed", "distance", "duration"]);
  });
});
