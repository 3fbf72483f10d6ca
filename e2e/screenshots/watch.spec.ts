import type { Page } from "@playwright/test";
import { DAY_MS } from "@spindrift/domain";
import { buildAttempt, buildSession } from "@spindrift/mobile/test/builders";
import type { InputEvent } from "@spindrift/watch/src/services/services";

import { expect, test } from "../support/fixtures";
import { advanceClock, navigateTo, openTab } from "../support/phone";
import { createRider, type Rider } from "../support/riders";
import { captureScreen } from "../support/screenshots";
import {
  createMemberWithPlan,
  openWatch,
  pairWatch,
  requestPairing,
  setWatchLink,
  type Watch,
} from "../support/watch";

const PLAN = ["kite-grabbed-back-roll", "kite-back-roll-to-toeside", "kite-back-roll"];

async function capturePairing(phone: Page, stateName: string, text: string | RegExp) {
  await expect(phone.getByText(text).last()).toBeVisible({ timeout: 20_000 });
  await captureScreen(phone, "watch-pairing", stateName);
}

/** The watch has one theme. */
async function captureWatch(watch: Watch, stateName: string, text: string | RegExp) {
  await watch.waitForText(text);
  const path = `screenshots/watch.${stateName}.dark.png`;
  await watch.page.locator(".watch-case").screenshot({ path });
}

async function logBackRolls({ api }: Rider, landCount: number) {
  const at = Date.now() - DAY_MS;
  const { pointCount: _, ...session } = buildSession({ startedAt: at });
  const attempts = Array.from({ length: landCount }, () => {
    const { sessionId: _, ...attempt } = buildAttempt(session);
    return attempt;
  });
  await api.POST("/sessions", { body: { ...session, track: [], attempts } });
}

/** Stops the watch's timers, so that a notice stays for its screenshot. */
async function pauseWatch({ page }: Watch) {
  await page.clock.install();
  await page.reload();
  await page.getByText("Roll day").waitFor();
  await page.clock.pauseAt(Date.now() + 30_000);

  const emit = (event: InputEvent) =>
    page.evaluate((e) => window.spindriftWatch.emitInput(e), event);
  async function press(durationMs: number, pauseMs: number) {
    await emit({ type: "keyDown", key: "primary" });
    await page.clock.runFor(durationMs);
    await emit({ type: "keyUp", key: "primary" });
    await page.clock.runFor(pauseMs);
  }
  return {
    click: () => press(50, 450),
    hold: () => press(650, 50),
    doubleClick: () => press(50, 50).then(() => press(50, 50)),
    rotate: async (...deltas: number[]) => {
      for (const delta of deltas) await emit({ type: "rotate", delta });
    },
    wait: (durationMs: number) => page.clock.runFor(durationMs),
  };
}

test("watch pairing on the free tier", async ({ openPhone }) => {
  const phone = await openPhone(await createRider({ preset: "beginner" }));
  await navigateTo(phone, "WatchPairing");
  await capturePairing(phone, "free-tier", "For members");
  await phone.getByRole("button", { name: "Unlock watch tracking" }).click();
  await capturePairing(phone, "upgrade-prompt", "Go further as a member");
});

test("watch pairing problems", async ({ openPhone }) => {
  const phone = await openPhone(await createMemberWithPlan(PLAN));
  const scan = () => phone.getByRole("button", { name: /Find my watch|Try again/ }).click();
  await navigateTo(phone, "WatchPairing");
  await capturePairing(phone, "intro", "Leave your phone ashore");

  await setWatchLink(phone, { bluetoothState: "poweredOff" });
  await scan();
  await capturePairing(phone, "bluetooth-off", "Bluetooth is off");
  await setWatchLink(phone, { bluetoothState: "unauthorized" });
  await scan();
  await capturePairing(phone, "permission-denied", "Allow Bluetooth");
  await setWatchLink(phone, { bluetoothState: "ready" });
  await scan();
  await capturePairing(phone, "scanning", "Looking for your watch");
  await capturePairing(phone, "none-found", "No watch found");

  const watch = await openWatch(phone);
  await scan();
  await capturePairing(phone, "found", "Pick your watch");
  await phone.getByRole("button", { name: /Tap to pair/ }).click();
  await capturePairing(phone, "confirm", "Confirm on your watch");
  await watch.clickKey();
  await watch.holdKey();
  await capturePairing(phone, "declined", "Not paired");
});

test("a paired watch", async ({ openPhone }) => {
  const phone = await openPhone(await createMemberWithPlan(PLAN));
  const watch = await pairWatch(phone);
  await capturePairing(phone, "connected", /^Sent /);
  await openTab(phone, "Home");
  await phone
    .getByRole("button", { name: /^Watch connected · plan sent/ })
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, "home", "watch-connected");
  await navigateTo(phone, "WatchPairing");

  await setWatchLink(phone, { isInRange: false });
  await capturePairing(phone, "disconnected", /records on its own/);
  await navigateTo(phone, "StartSession");
  await phone.getByRole("button", { name: "Record on watch" }).click();
  await expect(phone.getByText("Open it on your watch")).toBeVisible();
  await captureScreen(phone, "start-session", "watch-closed");
  await phone.getByRole("button", { name: "Cancel" }).click();
  await phone.getByRole("button", { name: "Back", exact: true }).last().click();

  await watch.holdKey();
  await watch.waitForLiveScreen();
  await watch.simulateRide(7_200);
  await watch.endSession();
  await watch.clickKey();
  await setWatchLink(phone, { isInRange: true, frameDelayMs: 700 });
  await phone.getByText(/Receiving your session · [1-9]/).waitFor({ timeout: 60_000 });
  await setWatchLink(phone, { frameDelayMs: 8_000 });
  await capturePairing(phone, "transfer", /Receiving your session · [1-9]/);
  await captureWatch(watch, "sync-sending", "Sending");
  await setWatchLink(phone, { isInRange: false });
  await setWatchLink(phone, { isInRange: true, frameDelayMs: 0 });
  await captureWatch(watch, "sync-done", "All synced");

  await advanceClock(phone, 400 * DAY_MS);
  await phone.reload();
  await navigateTo(phone, "WatchPairing");
  await capturePairing(phone, "lapsed", /membership has ended/);
  await phone.getByRole("button", { name: "Unpair watch" }).click();
  await capturePairing(phone, "unpair", "Unpair watch?");
});

test("the watch before a ride", async ({ openPhone }) => {
  const phone = await openPhone(await createMemberWithPlan(PLAN));
  const watch = await openWatch(phone);
  const setBluetooth = (state: "advertising" | "off" | "denied") =>
    watch.page.evaluate(
      (s) => window.spindriftWatch.peripheral.store.setState({ state: s }),
      state,
    );

  await setBluetooth("off");
  await captureWatch(watch, "bluetooth-off", "Bluetooth off");
  await setBluetooth("denied");
  await captureWatch(watch, "bluetooth-denied", "Allow Bluetooth");
  await setBluetooth("advertising");
  await captureWatch(watch, "pairing", "Ready to pair");
  await requestPairing(phone);
  await captureWatch(watch, "pair-request", "Same code");
  await watch.holdKey();
  await captureWatch(watch, "start", "Roll day");

  await watch.page.getByLabel("Location permission").uncheck();
  await watch.holdKey();
  await captureWatch(watch, "permission-denied", "Location off");
  await watch.page.reload();
  await watch.waitForText("Roll day");
  await watch.chooseOption("Unpair");
  await captureWatch(watch, "unpair", "Unpair phone?");
  await watch.holdKey();
  await watch.page.evaluate((value) => window.spindriftWatch.clock.advance(value), 400 * DAY_MS);
  await watch.holdKey();
  await captureWatch(watch, "subscription-needed", "Members only");
});

test("the watch during a ride", async ({ openPhone }) => {
  const rider = await createMemberWithPlan(PLAN);
  await logBackRolls(rider, 4);
  await logBackRolls(rider, 5);
  const phone = await openPhone(rider);
  const watch = await pairWatch(phone);
  await phone.close();
  const { click, doubleClick, hold, rotate, wait } = await pauseWatch(watch);

  await hold();
  await watch.waitForLiveScreen();
  await watch.simulateRide(2_530);
  await wait(1_000);
  await captureWatch(watch, "live", "km/h");
  await doubleClick();
  await captureWatch(watch, "bailed", "0 of 1 today");
  await doubleClick();
  await wait(2_000);
  await captureWatch(watch, "suggestion-reset", "Reset with");
  await click();
  await captureWatch(watch, "landed", "1 of 3 today");
  await wait(2_000);
  await captureWatch(watch, "new-card", "New card");
  await wait(3_000);
  await captureWatch(watch, "suggestion-next", "Up next");

  await click();
  await hold();
  await captureWatch(watch, "undo", "Hold to confirm");
  await hold();
  await captureWatch(watch, "undone", "Undone");
  await hold();
  await rotate(1, 1);
  await captureWatch(watch, "trick-choice", "Not landed yet");
  await rotate(1);
  await hold();
  await click();
  await wait(2_000);
  await captureWatch(watch, "gold-card", "Gold card");
  await wait(12_000);
  await hold();
  await rotate(-1, -1, -1, -1);
  await hold();
  await captureWatch(watch, "decks", "Foundations");
  await wait(15_000);
  await rotate(-1);
  await captureWatch(watch, "result-choice", "Bailed");

  await watch.page.getByLabel("GPS signal").uncheck();
  await wait(12_000);
  await captureWatch(watch, "no-gps", "No GPS");
  await watch.page.evaluate(() => window.spindriftWatch.device.setState({ isStorageFull: true }));
  await click();
  await captureWatch(watch, "save-failed", "Not saved");
  await watch.page.evaluate(() => window.spindriftWatch.device.setState({ isStorageFull: false }));

  await hold();
  await rotate(-1, -1);
  await hold();
  await captureWatch(watch, "end", "End session?");
  await hold();
  await captureWatch(watch, "summary", "Session saved");
  await click();
  await captureWatch(watch, "sync-waiting", "Saved here");

  await click();
  await watch.page.evaluate(() => window.spindriftWatch.clock.advance(-3_600_000));
  await hold();
  await watch.page.clock.resume();
  await watch.page.reload();
  await captureWatch(watch, "resume", "Still riding?");
});
