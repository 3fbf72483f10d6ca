import type { Page } from "@playwright/test";
import { HOUR_MS, offsetPosition } from "@spindrift/domain";

import { expect, test } from "../support/fixtures";
import { createHomeSpot, stubForecast } from "../support/forecast";
import { advanceClock, navigateTo, openTab, setConnected } from "../support/phone";
import { createRider } from "../support/riders";
import { captureScreen } from "../support/screenshots";
import { breakTable } from "../support/sqlite";

/** A day that starts at `windKt` and fades, with a building swell and a tide. */
function createHours(windKt: number, gustFactor = 1.25) {
  return Array.from({ length: 56 }, (_, index) => {
    const wind = windKt - 5 + 6 * Math.cos((index - 1) / 3.8) + Math.sin(index / 1.3);
    return {
      windKt: Math.max(1, wind),
      gustKt: Math.max(2, wind * gustFactor),
      windDir: Math.round(250 + 30 * Math.sin(index / 9)),
      waveM: 0.85 - 0.43 * Math.cos(index / 10),
      periodS: 9 - 2 * Math.cos(index / 13),
      tideM: 1 + 0.6 * Math.sin(index / 1.977),
    };
  });
}

async function captureBothScreens(page: Page, stateName: string): Promise<void> {
  await captureScreen(page, "home", stateName);
  await navigateTo(page, "Conditions");
  await expect(page.getByRole("heading", { name: "Conditions" })).toBeVisible();
  await captureScreen(page, "conditions", stateName);
}

async function waitForVerdict(page: Page, name: string): Promise<void> {
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

test("a Go day, then offline and stale", async ({ openPhone }) => {
  const rider = await createRider({ preset: "expert", displayName: "Mia Keller" });
  await stubForecast(await createHomeSpot(rider), { hours: createHours(18) });
  const page = await openPhone(rider);
  await waitForVerdict(page, "Go");
  await captureBothScreens(page, "default");

  await page.getByRole("slider", { name: "Swell" }).click();
  await page.getByRole("switch", { name: "Travel mode" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "conditions", "scrubbed");
  await page.getByRole("button", { name: /^Spot: / }).click();
  await captureScreen(page, "conditions", "spot-picker");

  await setConnected(page, false);
  await advanceClock(page, 7 * HOUR_MS);
  await page.reload();
  await waitForVerdict(page, "Unknown");
  await captureBothScreens(page, "stale-offline");
});

test("a marginal day without swell or tide, in another time zone", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const name = "Jericoacoara Main Beach Lagoon";
  const spot = await createHomeSpot(rider, {
    name,
    lat: -2.79,
    lon: -40.52,
    sportRanges: [{ sport: "kite", minKt: 15, maxKt: 25, goodDirs: [225, 270, 315] }],
  });
  const hours = createHours(17, 1.7).map((hour) => ({
    ...hour,
    waveM: null,
    periodS: null,
    tideM: null,
  }));
  await stubForecast(spot, { hours, timeZone: "America/Fortaleza" });
  const page = await openPhone(rider);
  await waitForVerdict(page, "Marginal");
  await captureBothScreens(page, "marginal");
  await navigateTo(page, "Spots");
  await expect(page.getByRole("img", { name: /knots from/ })).toHaveCount(2);
  await captureScreen(page, "spots", "long-name");
});

test("a No go day, then travel mode", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const spot = await createHomeSpot(rider);
  await stubForecast(spot, { hours: [...createHours(6).slice(0, 16), ...createHours(20)] });
  const page = await openPhone(rider);
  await waitForVerdict(page, "No go");
  await page.evaluate(() => window.spindrift.location.setAccess("denied"));
  await captureBothScreens(page, "no-go");

  await page.getByRole("switch", { name: "Travel mode" }).click();
  await page.getByText("Next 3 hours").scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, -1000);
  await captureScreen(page, "conditions", "location-denied");

  await page.evaluate(
    (position) => {
      window.spindrift.location.setAccess("whileUsing");
      window.spindrift.location.setPosition(position);
    },
    offsetPosition(spot, 0, 200_000),
  );
  await page.reload();
  await expect(page.getByRole("button", { name: "Save this spot" })).toBeVisible();
  await expect(page.getByText("Updated just now")).toBeVisible();
  await captureBothScreens(page, "travel");
});

test("no forecast, then loading", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  await stubForecast(await createHomeSpot(rider), { isFailing: true });
  const page = await openPhone(rider);
  await waitForVerdict(page, "Unknown");
  await captureScreen(page, "home", "error");
  await navigateTo(page, "Conditions");
  await expect(page.getByRole("heading", { name: "No forecast" })).toBeVisible();
  await captureScreen(page, "conditions", "error");
  await setConnected(page, false);
  await page.getByRole("button", { name: "Try again" }).last().waitFor();
  await captureScreen(page, "conditions", "offline");
  await navigateTo(page, "Spots");
  await expect(page.getByText("Home · No forecast yet.")).toBeVisible();
  await captureScreen(page, "spots", "offline");
  await setConnected(page, true);

  await page.route("**/conditions", () => undefined);
  await page.reload();
  await expect(page.getByRole("button", { name: "Start session" })).toBeVisible();
  await captureBothScreens(page, "loading");
  await navigateTo(page, "Planner");
  await captureScreen(page, "planner", "loading");
  await navigateTo(page, "Spots");
  await captureScreen(page, "spots", "loading");
});

test("spots", async ({ openPhone }) => {
  const rider = await createRider({ preset: "expert" });
  await rider.api.PUT("/me", { body: { sports: ["kite", "wing"] } });
  const sportRanges = (["kite", "wing"] as const).map((sport) => ({
    sport,
    minKt: 15,
    maxKt: 25,
    goodDirs: [225, 270, 315],
  }));
  const spot = await createHomeSpot(rider, {
    name: "Bolonia",
    lat: 36.08,
    lon: -5.77,
    sportRanges,
  });
  await stubForecast(spot, { hours: createHours(18) });
  const page = await openPhone(rider);
  await navigateTo(page, "Spots");
  await expect(page.getByText(/^Home · /)).toBeVisible();
  await expect(page.getByRole("img", { name: "Wind unknown" })).toHaveCount(0);
  await captureScreen(page, "spots", "default");

  await page
    .getByRole("button", { name: /^Edit / })
    .first()
    .click();
  await captureScreen(page, "spot-editor", "default");
  await page.getByRole("checkbox", { name: "Wind from S", exact: true }).click();
  await captureScreen(page, "spot-editor", "directions");
  await page.getByRole("button", { name: "Delete spot" }).click();
  await captureScreen(page, "spot-editor", "delete");

  await breakTable(page, rider, "spots");
  const dialog = page.getByRole("dialog");
  await dialog.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(dialog.getByText("That wasn’t saved. Try again.")).toBeVisible();
  await captureScreen(page, "spot-editor", "delete-failed");
});

test("no spot, then a new one", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  await rider.api.DELETE("/spots/{id}", { params: { path: { id: rider.profile.homeSpotId! } } });
  const page = await openPhone(rider);
  await expect(page.getByRole("button", { name: "Add a spot" })).toBeVisible();
  await captureBothScreens(page, "empty");
  await openTab(page, "Home");
  await navigateTo(page, "Spots");
  await captureScreen(page, "spots", "empty");

  await navigateTo(page, "SpotEditor");
  await page.evaluate(() => window.spindrift.location.setAccess("denied"));
  await page.getByRole("button", { name: "Use my location" }).click();
  await captureScreen(page, "spot-editor", "location-denied");
  await page.evaluate(() => window.spindrift.location.setAccess("whileUsing"));
  await page.getByRole("button", { name: "Use my location" }).click();
  await captureScreen(page, "spot-editor", "pin");
  await page.getByRole("button", { name: "Use this position" }).click();
  await page.getByRole("button", { name: "Save spot" }).click();
  await captureScreen(page, "spot-editor", "name-missing");
});
