import { randomUUID } from "node:crypto";

import { expect, type Locator, type Page } from "@playwright/test";
import type { FakeWatchLinkState } from "@spindrift/fakes/src/watch/watchLink";
import type {} from "@spindrift/preview/src/watch/watchHandle";

import { navigateTo } from "./phone";
import { createRider, type Rider } from "./riders";

/** The watch view, driven through its hardware key. */
export class Watch {
  readonly face: Locator;
  private readonly key: Locator;

  constructor(readonly page: Page) {
    this.face = page.getByTestId("watch-face");
    this.key = page.getByRole("button", { name: "App key" });
  }

  clickKey(): Promise<void> {
    return this.waitForVibration(() => this.key.click());
  }

  doubleClickKey(): Promise<void> {
    return this.waitForVibration(() => this.key.dblclick());
  }

  async holdKey(): Promise<void> {
    await this.key.hover();
    await this.waitForVibration(() => this.page.mouse.down());
    await this.page.mouse.up();
  }

  /** Clicks through a list until it shows `label`, then holds. */
  async chooseOption(label: string): Promise<void> {
    const title = this.face.getByRole("heading", { name: label, exact: true });
    while (!(await title.isVisible())) await this.clickKey();
    await this.holdKey();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await expect(this.face).toContainText(text);
  }

  waitForLiveScreen(): Promise<void> {
    return this.waitForText("Press twice");
  }

  /** Simulates `durationS` of riding at once. */
  simulateRide(durationS: number): Promise<void> {
    return this.page.evaluate(
      (value) => window.spindriftWatch.sensors.simulateRide(value),
      durationS,
    );
  }

  async endSession(): Promise<void> {
    await this.waitForLiveScreen();
    await this.holdKey();
    await this.chooseOption("End session");
    await this.holdKey();
    await this.waitForText("Session saved");
  }

  /** The watch answers every gesture with a vibration. */
  private async waitForVibration(performGesture: () => Promise<void>): Promise<void> {
    const count = await this.page.evaluate(() => window.spindriftWatch.vibrations.length);
    await performGesture();
    await this.page.waitForFunction((n) => window.spindriftWatch.vibrations.length > n, count);
  }
}

/** Opens a watch within Bluetooth range of `phone`. */
export async function openWatch(phone: Page): Promise<Watch> {
  const watch = new Watch(await phone.context().newPage());
  await watch.page.goto("/?view=watch");
  await watch.waitForText("Spindrift");
  return watch;
}

export async function requestPairing(phone: Page): Promise<void> {
  await navigateTo(phone, "WatchPairing");
  await phone.getByRole("button", { name: "Find my watch" }).click();
  await phone.getByRole("button", { name: /Tap to pair/ }).click();
}

/** Pairs through both screens, and waits until the watch can start a session. */
export async function pairWatch(phone: Page): Promise<Watch> {
  const watch = await openWatch(phone);
  await requestPairing(phone);
  await watch.waitForText("Same code on your phone?");
  await watch.holdKey();
  await watch.waitForText("Hold to start");
  return watch;
}

export function setWatchLink(phone: Page, state: Partial<FakeWatchLinkState>): Promise<void> {
  return phone.evaluate((value) => window.spindrift.watchLink.store.setState(value), state);
}

/** A member whose plan for today is `trickIds`, and who has marked `markedIds` as landed. */
export async function createMemberWithPlan(
  trickIds: string[],
  markedIds: string[] = [],
): Promise<Rider> {
  const rider = await createRider({ preset: "beginner", isPaid: true, displayName: "Maya Torres" });
  const now = Date.now();
  await rider.api.PUT("/plans/{id}", {
    params: { path: { id: randomUUID() } },
    body: {
      name: "Roll day",
      sport: "kite",
      trickIds,
      createdAt: now,
      plannedAt: now,
      sentToWatchAt: null,
    },
  });
  for (const trickId of markedIds) {
    await rider.api.PUT("/marks/{trickId}", {
      params: { path: { trickId } },
      body: { source: "manual", markedAt: now },
    });
  }
  return rider;
}
