import { randomUUID } from "node:crypto";

import { expect, test } from "../support/fixtures";
import { navigateTo, openTab, setConnected } from "../support/phone";
import {
  holdButton,
  logAttempt,
  pickTrick,
  setLocationAccess,
  simulateRide,
  startSession,
} from "../support/recording";
import { createRider } from "../support/riders";
import { captureScreen } from "../support/screenshots";
import { breakTable } from "../support/sqlite";

test("start session", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  await rider.api.PUT("/me", { body: { sports: ["kite", "wing", "wake", "surf"] } });
  const page = await openPhone(rider);
  await navigateTo(page, "StartSession", { sport: "kite" });
  await expect(page.getByText("We’ll ask when you start")).toBeVisible();
  await captureScreen(page, "start-session", "default");

  await page.getByRole("radio", { name: "Surf" }).click();
  await captureScreen(page, "start-session", "other-sport");

  await page.getByRole("button", { name: "Start surf session" }).click();
  await expect(page.getByText("Record your route")).toBeVisible();
  await captureScreen(page, "start-session", "location-explanation");
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByText("Ride with it locked")).toBeVisible();
  await captureScreen(page, "start-session", "background-explanation");
});

for (const [access, stateName, warning] of [
  ["denied", "location-denied", "No location access"],
  ["whileUsing", "background-denied", "Keep the screen on"],
  ["approximate", "approximate-location", "Turn on Precise Location"],
] as const) {
  test(stateName, async ({ openPhone }) => {
    const page = await openPhone(await createRider({ preset: "beginner" }));
    await setLocationAccess(page, access);
    await navigateTo(page, "StartSession", { sport: "kite" });
    await setConnected(page, access !== "denied");
    await expect(page.getByText(warning)).toBeVisible();
    await captureScreen(page, "start-session", stateName);

    await startSession(page, access);
    await simulateRide(page, 75);
    await expect(page.getByRole("timer")).toContainText("1:");
    await captureScreen(page, "live-session", stateName);
  });
}

test("recording failures", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const page = await openPhone(rider);
  await setLocationAccess(page, "always");
  await page.evaluate(() => window.spindrift.location.store.setState({ isStartFailing: true }));
  await startSession(page);
  await expect(page.getByText("GPS didn’t start")).toBeVisible();
  await captureScreen(page, "live-session", "gps-failed");

  await page.evaluate(() => window.spindrift.location.store.setState({ isStartFailing: false }));
  await page.getByRole("button", { name: "Try again" }).click();
  await logAttempt(page, "Bailed");
  const restoreTable = await breakTable(page, rider, "recording_points");
  await expect(page.getByText("Free up storage")).toBeVisible();
  await captureScreen(page, "live-session", "save-failed");

  await holdButton(page, "Hold to end");
  await expect(page.getByText("your session is still here")).toBeVisible();
  await captureScreen(page, "live-session", "end-failed");

  await restoreTable();
  await page.getByRole("button", { name: "Keep riding" }).click();
  await page.getByRole("button", { name: "Hold to end" }).click();
  await page.getByRole("button", { name: "Discard session" }).click();
  await captureScreen(page, "live-session", "confirm-discard");

  await page.getByRole("button", { name: "Discard", exact: true }).click();
  await expect(page.getByRole("timer")).toBeHidden();
  await page.evaluate(() => window.spindrift.location.store.setState({ isServiceEnabled: false }));
  await navigateTo(page, "StartSession", { sport: "kite" });
  await expect(page.getByText("Location is switched off")).toBeVisible();
  await captureScreen(page, "start-session", "location-off");

  await breakTable(page, rider, "sessions");
  await page.getByRole("button", { name: "Start kite session" }).click();
  await expect(page.getByText("The session didn’t start")).toBeVisible();
  await captureScreen(page, "start-session", "failed");
});

test("heart-rate sensor", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "beginner" }));
  await navigateTo(page, "HeartRateSensor");
  await expect(page.getByText("Add your heart rate")).toBeVisible();
  await captureScreen(page, "heart-rate-sensor", "empty");

  await page.evaluate(() =>
    window.spindrift.heartRate.store.setState({ bluetoothState: "poweredOff" }),
  );
  await page.getByRole("button", { name: "Find my sensor" }).click();
  await expect(page.getByText("Bluetooth is off")).toBeVisible();
  await captureScreen(page, "heart-rate-sensor", "bluetooth-off");

  await page.evaluate(() =>
    window.spindrift.heartRate.store.setState({ bluetoothState: "unauthorized" }),
  );
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("Allow Bluetooth")).toBeVisible();
  await captureScreen(page, "heart-rate-sensor", "permission-denied");

  await page.evaluate(() => window.spindrift.heartRate.store.setState({ bluetoothState: "ready" }));
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("Sensors nearby")).toBeVisible();
  await captureScreen(page, "heart-rate-sensor", "searching");

  await page.getByRole("button", { name: "Pair Chest strap" }).click();
  await expect(page.getByText(/^1\d\d$/).last()).toBeVisible();
  await captureScreen(page, "heart-rate-sensor", "connected");

  await page.evaluate(() => window.spindrift.heartRate.store.setState({ isInRange: false }));
  await expect(page.getByText("Connecting…")).toBeVisible();
  await captureScreen(page, "heart-rate-sensor", "reconnecting");
});

test("live session", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const plannedAt = Date.now() - 2 * 3_600_000;
  await rider.api.PUT("/plans/{id}", {
    params: { path: { id: randomUUID() } },
    body: {
      name: "Rolls",
      sport: "kite",
      trickIds: ["kite-pop", "kite-sent-jump", "kite-back-roll", "kite-front-roll"],
      createdAt: plannedAt,
      plannedAt,
      sentToWatchAt: null,
    },
  });
  const page = await openPhone(rider);
  await navigateTo(page, "LiveSession");
  await expect(page.getByText("No session running")).toBeVisible();
  await captureScreen(page, "live-session", "empty");

  await openTab(page, "Home");
  await navigateTo(page, "HeartRateSensor");
  await page.getByRole("button", { name: "Find my sensor" }).click();
  await page.getByRole("button", { name: "Pair Chest strap" }).click();
  await setLocationAccess(page, "always");
  await navigateTo(page, "StartSession", { sport: "kite" });
  await expect(page.getByText(/Chest strap .* bpm/)).toBeAttached();
  await captureScreen(page, "start-session", "ready");

  await startSession(page);
  await captureScreen(page, "live-session", "started");

  await simulateRide(page, 2530);
  await pickTrick(page, "Back roll");
  await logAttempt(page, "Bailed");
  await captureScreen(page, "live-session", "default");

  await pickTrick(page, "Front roll");
  await logAttempt(page, "Landed");
  await expect(page.getByText("New card")).toBeVisible();
  await captureScreen(page, "live-session", "new-card");
  await expect(page.getByText("New card")).toBeHidden();

  await simulateRide(page, 1800);
  await page.getByRole("button", { name: "Lock the screen" }).click();
  await captureScreen(page, "live-session", "locked");
  await holdButton(page, "Hold to unlock");

  await page.getByRole("button", { name: "Hold to end" }).click();
  await expect(page.getByText("End session?")).toBeVisible();
  await captureScreen(page, "live-session", "end-confirmation");

  await page.reload();
  await expect(page.getByText("Still riding?")).toBeVisible();
  await captureScreen(page, "live-session", "interrupted");
});
