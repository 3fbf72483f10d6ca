import { writeFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { apiUrl } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { navigateTo, openTab, setConnected } from "../support/phone";
import { createRider } from "../support/riders";
import { captureScreen } from "../support/screenshots";
import { chooseTrick, logPastLandings, uploadRide, waitForSharedItem } from "../support/sessions";
import { breakTable, lockDatabase } from "../support/sqlite";

const LONG_NAME = "Downwinder to Valdevaqueros with the whole Wednesday crew";
const PAST_LANDINGS = { date: "2025-06-01", trickName: "Pop", landCount: 2 };

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

test("history", async ({ openPhone }) => {
  const rider = await createRider({ preset: "expert" });
  await uploadRide(rider, { name: LONG_NAME });
  const page = await openPhone(rider);
  await openTab(page, "Sessions");
  await expect(page.getByTestId("route-thumbnail").first()).toBeVisible();
  await captureScreen(page, "sessions", "default");

  await page.getByTestId("route-thumbnail").nth(3).scrollIntoViewIfNeeded();
  await captureScreen(page, "sessions", "scrolled");

  await page.getByRole("radio", { name: "Surf" }).click();
  await captureScreen(page, "sessions", "filtered");
});

test("history and review while loading", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const page = await openPhone(rider);
  await openTab(page, "Home");
  await lockDatabase(page, rider);
  await openTab(page, "Sessions");
  await captureScreen(page, "sessions", "loading");
  await navigateTo(page, "SessionReview", { sessionId: "loading" });
  await captureScreen(page, "session-review", "loading");
});

test("history that cannot be read", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const page = await openPhone(rider);
  await openTab(page, "Home");
  await breakTable(page, rider, "sessions");
  await openTab(page, "Sessions");
  await expect(page.getByText("couldn’t read your sessions")).toBeVisible();
  await captureScreen(page, "sessions", "error");
});

test("history without sessions, then with a pending and a refused one", async ({ openPhone }) => {
  const rider = await createRider({ preset: "new" });
  await rider.api.PUT("/me", { body: { sports: ["kite", "wing"], isOnboarded: true } });
  const page = await openPhone(rider);
  await openTab(page, "Sessions");
  await setConnected(page, false);
  await expect(page.getByText("Your first session starts here")).toBeVisible();
  await captureScreen(page, "sessions", "empty");

  await logPastLandings(page, PAST_LANDINGS);
  await pressButton(page, "Add to bag");
  await captureScreen(page, "session-review", "manual-offline");
  await openTab(page, "Sessions");
  await captureScreen(page, "sessions", "offline");

  await page.route(`${apiUrl}/sessions`, (route) =>
    route.fulfill({ status: 400, json: { code: "unknown_trick", message: "unknown trick" } }),
  );
  await setConnected(page, true);
  await expect(page.getByText("Not synced")).toBeVisible();
  await captureScreen(page, "sessions", "refused");
  await pressButton(page, /Not synced/);
  await captureScreen(page, "session-review", "refused");

  await openTab(page, "Sessions");
  await page.getByRole("radio", { name: "Wing" }).click();
  await captureScreen(page, "sessions", "no-match");
});

test("review", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const sessionId = await uploadRide(rider);
  const page = await openPhone(rider);
  await navigateTo(page, "SessionReview", { sessionId });
  await expect(page.getByText(/\d · .*km\/h/).first()).toBeAttached();
  await captureScreen(page, "session-review", "default");

  await pressButton(page, /^Landed Front roll at/);
  await captureScreen(page, "session-review", "selected-pin");
  await pressButton(page, "Edit attempt: Front roll, Landed");
  await captureScreen(page, "session-review", "edit-attempt");
  await pressButton(page, "Cancel");
  await pressButton(page, "Add attempt");
  await pressButton(page, "Save");
  await captureScreen(page, "session-review", "add-attempt");
  await pressButton(page, /^Choose/);
  await page.getByRole("searchbox").waitFor();
  await captureScreen(page, "session-review", "trick-picker");
  await pressButton(page, "Close");
  await page.getByRole("searchbox").waitFor({ state: "hidden" });
  await pressButton(page, "Cancel");

  await page.getByRole("tab", { name: "Ride" }).click();
  await page.getByRole("slider", { name: "Heart rate" }).click();
  await captureScreen(page, "session-review", "charts");

  await pressButton(page, "Rename session");
  await captureScreen(page, "session-review", "rename");
  await pressButton(page, "Cancel");
  await pressButton(page, "More");
  await captureScreen(page, "session-review", "menu");
  await pressButton(page, "Delete session");
  await captureScreen(page, "session-review", "confirm-delete");

  await breakTable(page, rider, "outbox");
  await pressButton(page, "Delete");
  await page.getByText("That wasn’t saved. Try again.").waitFor();
  await captureScreen(page, "session-review", "delete-failed");
});

test("review without a track", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const sessionId = await uploadRide(rider, { name: LONG_NAME });
  const failingSessionId = await uploadRide(rider);
  const noRouteSessionId = await uploadRide(rider, {
    name: "",
    track: [],
    attempts: [],
    routePreview: "",
    distanceM: 0,
    maxSpeedKmh: 0,
    avgHr: null,
  });
  const page = await openPhone(rider);
  await navigateTo(page, "SessionReview", { sessionId: noRouteSessionId });
  await expect(page.getByText("No route")).toBeVisible();
  await captureScreen(page, "session-review", "no-route");

  await setConnected(page, false);
  await navigateTo(page, "SessionReview", { sessionId });
  await expect(page.getByText(/The full route loads/)).toBeVisible();
  await captureScreen(page, "session-review", "track-offline");

  await page.route(`${apiUrl}/sessions/*/track`, () => undefined);
  await setConnected(page, true);
  await expect(page.getByText("Loading your route…")).toBeVisible();
  await captureScreen(page, "session-review", "track-loading");
  await pressButton(page, "Share");
  await captureScreen(page, "share", "loading");
  await pressButton(page, "Back");

  await page.route(`${apiUrl}/sessions/*/track`, (route) =>
    route.fulfill({ status: 404, json: { code: "not_found", message: "no track" } }),
  );
  await navigateTo(page, "SessionReview", { sessionId: failingSessionId });
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "session-review", "track-failed");

  const restoreTable = await breakTable(page, rider, "sessions");
  await navigateTo(page, "SessionReview", { sessionId: "unreadable" });
  await expect(page.getByRole("heading", { name: "Session", exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "session-review", "read-failed");
  await restoreTable();

  await navigateTo(page, "SessionReview", { sessionId: "deleted" });
  await expect(page.getByText("This session is gone")).toBeVisible();
  await captureScreen(page, "session-review", "deleted");
});

test("share", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const sessionId = await uploadRide(rider);
  const longNameSessionId = await uploadRide(rider, { name: LONG_NAME });
  const page = await openPhone(rider);
  await navigateTo(page, "ShareSession", { sessionId });
  await pressButton(page, "Share image");
  const item = await waitForSharedItem(page);
  await captureScreen(page, "share", "default");
  if (item.kind === "image") {
    await writeFile("screenshots/share.image.jpg", await (await fetch(item.uri)).bytes());
  }

  await page.getByRole("switch", { name: "Show map" }).click();
  await page.getByRole("switch", { name: "Show spot name" }).click();
  await captureScreen(page, "share", "private");

  await page.evaluate(() => window.spindrift.sharing.store.setState({ isFailing: true }));
  await pressButton(page, "Share image");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "share", "failed");

  await openTab(page, "Sessions");
  await page.evaluate(() => window.spindrift.map.store.setState({ areTilesFailing: true }));
  await navigateTo(page, "SessionReview", { sessionId: longNameSessionId });
  await expect(page.getByText(/\d · .*km\/h/).first()).toBeAttached();
  await captureScreen(page, "session-review", "no-tiles");
  await pressButton(page, "Share");
  await captureScreen(page, "share", "no-tiles");
});

test("log a past session", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "expert" }));
  await navigateTo(page, "LogPastSession");
  await expect(page.getByRole("button", { name: "Add trick" })).toBeVisible();
  await captureScreen(page, "log-past-session", "empty");

  for (const trickName of ["Back roll", "Front roll to toeside"]) {
    await pressButton(page, "Add trick");
    await chooseTrick(page, trickName);
    await pressButton(page, `Increase Bailed ${trickName}`);
  }
  await captureScreen(page, "log-past-session", "filled");

  await page.getByLabel("Date").fill("2099-01-01");
  await captureScreen(page, "log-past-session", "invalid");
});
