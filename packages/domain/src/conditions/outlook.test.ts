import { describe, expect, it } from "vitest";

import { createSnapshot, NOON, repeatHour, TARIFA } from "../../test/snapshots";
import { formatLocalTime } from "../format/localTime";
import { HOUR_MS } from "../time";
import { computeOutlook, summarizeConditions } from "./outlook";

const CALM = { windKt: 0, gustKt: 0, waveM: 0.1 };

function createInput(hours, { now = NOON, position = TARIFA, sportRanges = [] } = {}) {
  return { spot: { ...position, sportRanges }, snapshot: createSnapshot(hours, now), now };
}

function formatWindows({ windows }, timeZone = "Europe/Madrid") {
  return windows.map(
    ({ startsAt, endsAt }) =>
      `${formatLocalTime(startsAt, timeZone, "ddd HH:mm")}-${formatLocalTime(endsAt, timeZone)}`,
  );
}

describe("computeOutlook", () => {
  it("limits Go windows to daylight", () => {
    const outlook = computeOutlook("kite", createInput(repeatHour(36)));

    expect(formatWindows(outlook)).toEqual(["Mon 12:00-22:00", "Tue 07:00-22:00"]);
  });

  it("ends a window at the first hour whose verdict is not Go", () => {
    const outlook = computeOutlook("kite", createInput([...repeatHour(5), ...repeatHour(5, CALM)]));

    expect(formatWindows(outlook)).toEqual(["Mon 12:00-15:00"]);
  });

  it("splits a window at an hour that the feed left out", () => {
    const input = createInput(repeatHour(5));
    input.snapshot.hours.splice(2, 1);

    expect(formatWindows(computeOutlook("kite", input))).toEqual([
      "Mon 12:00-14:00",
      "Mon 15:00-17:00",
    ]);
  });

  it("uses the daylight of a spot in another time zone", () => {
    const input = createInput(repeatHour(24), { position: { lat: 20.9, lon: -156.44 } });

    expect(formatWindows(computeOutlook("kite", input), "Pacific/Honolulu")).toEqual([
      "Mon 06:00-19:00",
    ]);
  });

  it("follows the clock across a daylight-saving change", () => {
    const input = createInput(repeatHour(48), { now: Date.parse("2026-03-28T00:00:00Z") });

    expect(formatWindows(computeOutlook("kite", input))).toEqual([
      "Sat 07:00-20:00",
      "Sun 08:00-21:00",
    ]);
  });

  it("has no window in the polar night", () => {
    const now = Date.parse("2026-12-21T00:00:00Z");
    const input = createInput(repeatHour(48), { now, position: { lat: 70, lon: 19 } });

    expect(computeOutlook("kite", input)).toMatchObject({ verdict: "go", windows: [] });
  });

  it("keeps the hours of a stale snapshot without verdicts", () => {
    const input = { ...createInput(repeatHour(9)), now: NOON + 7 * HOUR_MS };

    expect(computeOutlook("kite", input).hours).toMatchObject([
      { windKt: 18, verdict: "unknown" },
      { windKt: 18, verdict: "unknown" },
    ]);
  });

  it("uses the spot's range for the sport", () => {
    const sportRanges = [{ sport: "kite", minKt: 25, maxKt: 35, goodDirs: [] }];

    expect(computeOutlook("kite", createInput([{}], { sportRanges })).verdict).toBe("noGo");
  });
});

describe("summarizeConditions", () => {
  it("ranks by verdict first", () => {
    const summary = summarizeConditions(["surf", "kite"], createInput([{ waveM: 0.4 }]));

    expect(summary).toMatchObject({ best: { sport: "kite" }, others: [{ verdict: "marginal" }] });
  });

  it("prefers the longer Go window among equal verdicts", () => {
    const input = createInput([...repeatHour(3), ...repeatHour(6, { windKt: 13, gustKt: 15 })]);

    expect(summarizeConditions(["kite", "wing"], input)?.window?.sport).toBe("wing");
  });

  it("breaks a tie by the rider's order of sports", () => {
    expect(summarizeConditions(["wing", "kite"], createInput([{}]))?.best.sport).toBe("wing");
  });

  it("names the earliest window of any sport when nothing is Go now", () => {
    const hours = [
      ...repeatHour(3, CALM),
      ...repeatHour(3, { ...CALM, waveM: 0.5 }),
      ...repeatHour(9),
    ];

    expect(summarizeConditions(["kite", "surf"], createInput(hours))?.window).toMatchObject({
      sport: "surf",
      startsAt: NOON + 3 * HOUR_MS,
    });
  });

  it("names no window in a calm forecast", () => {
    expect(summarizeConditions(["kite"], createInput(repeatHour(48, CALM)))?.window).toBeNull();
  });
});
