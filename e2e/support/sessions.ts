import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";
import { type AttemptResult, runAtOnce, summarizeTrack } from "@spindrift/domain";
import { DEFAULT_POSITION } from "@spindrift/fakes/src/location";
import { createRideTrack } from "@spindrift/fakes/src/ride";
import type { SharedItem } from "@spindrift/fakes/src/sharing";
import type { Schemas } from "@spindrift/mobile/src/api/types";

import { navigateTo } from "./phone";
import type { Rider } from "./riders";

const RIDE_DURATION_S = 1500;

const ATTEMPTS: [trickId: string, result: AttemptResult][] = [
  ["kite-back-roll", "bailed"],
  ["kite-back-roll", "bailed"],
  ["kite-back-roll", "landed"],
  ["kite-front-roll", "bailed"],
  ["kite-back-roll", "landed"],
  ["kite-front-roll", "landed"],
];

/** Uploads an unreviewed kite ride with six attempts, as the rider's other phone would. */
export async function uploadRide(
  rider: Rider,
  overrides: Partial<Schemas["SessionUpload"]> = {},
): Promise<string> {
  const id = randomUUID();
  const startedAt = overrides.startedAt ?? Date.now() - 3_600_000;
  const track = createRideTrack({
    launch: DEFAULT_POSITION,
    startedAt,
    durationS: RIDE_DURATION_S,
  });
  const attempts = ATTEMPTS.map(([trickId, result], index) => {
    const { t = startedAt, lat = null, lon = null } = track[170 + index * 235] ?? {};
    return { id: randomUUID(), trickId, result, at: t, lat, lon, edited: false };
  });
  const { error } = await rider.api.POST("/sessions", {
    body: {
      ...runAtOnce(summarizeTrack(track)),
      id,
      sport: "kite",
      spotId: rider.profile.homeSpotId,
      name: "Sunday poniente",
      source: "phone",
      state: "ended",
      startedAt,
      endedAt: startedAt + RIDE_DURATION_S * 1000,
      timeZone: "Europe/Madrid",
      conditions: { windKt: 18, gustKt: 22, windDir: 250, waveM: 0.4, periodS: 7, tideM: 1.1 },
      track,
      attempts,
      ...overrides,
    },
  });
  expect(error).toBeUndefined();
  return id;
}

/** Picks from the open trick picker. */
export async function chooseTrick(page: Page, trickName: string): Promise<void> {
  const searchField = page.getByRole("searchbox", { name: "Search tricks" });
  await searchField.fill(trickName);
  await page.getByRole("dialog").last().getByText(trickName, { exact: true }).first().click();
  await expect(searchField).toBeHidden();
}

/** Fills in and saves "Log a past session" with landings of one trick. */
export async function logPastLandings(
  page: Page,
  { date, trickName, landCount }: { date: string; trickName: string; landCount: number },
): Promise<void> {
  await navigateTo(page, "LogPastSession");
  await page.getByLabel("Date").fill(date);
  await page.getByRole("button", { name: "Add trick" }).click();
  await chooseTrick(page, trickName);
  for (let count = 1; count < landCount; count++) {
    await page.getByRole("button", { name: `Increase Landed ${trickName}` }).click();
  }
  await page.getByRole("button", { name: "Save session" }).click();
  // The history, hidden below the review, can show the same tally.
  const tally = page.getByText(`${landCount} of ${landCount} landed`).filter({ visible: true });
  await expect(tally).toBeVisible();
}

export async function waitForSharedItem(page: Page): Promise<SharedItem> {
  const handle = await page.waitForFunction(() =>
    window.spindrift.sharing.store.getState().items.at(-1),
  );
  return (await handle.jsonValue()) as SharedItem;
}
