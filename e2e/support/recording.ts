import { expect, type Page } from "@playwright/test";
import type { LocationAccess } from "@spindrift/fakes/src/location";

import { navigateTo } from "./phone";

const HOLD_DURATION_MS = 1600;

export async function setLocationAccess(page: Page, access: LocationAccess): Promise<void> {
  await page.waitForFunction(() => window.spindrift);
  await page.evaluate((value) => window.spindrift.location.setAccess(value), access);
}

/** Starts a kite session two hours in the past, so that a simulated ride never ends in the future. */
export async function startSession(page: Page, access: LocationAccess = "always"): Promise<void> {
  await setLocationAccess(page, access);
  await page.evaluate(() => window.spindrift.clock.setTime(Date.now() - 2 * 3_600_000));
  await navigateTo(page, "StartSession", { sport: "kite" });
  await page.getByRole("button", { name: "Start kite session" }).click();
  await expect(page.getByRole("timer")).toBeVisible();
}

/** Simulates `durationS` of riding at once, and waits until its fixes are stored. */
export function rideFor(page: Page, durationS: number): Promise<void> {
  return page.evaluate((value) => window.spindrift.location.ride(value), durationS);
}

export async function pickTrick(page: Page, trickName: string): Promise<void> {
  await page.getByRole("button", { name: "All tricks" }).click();
  const dialog = page.getByRole("dialog");
  await dialog.getByRole("searchbox").or(dialog.getByRole("textbox")).fill(trickName);
  await dialog.getByText(trickName, { exact: true }).first().click();
  await expect(dialog).toBeHidden();
}

export async function logAttempt(page: Page, result: "Landed" | "Bailed"): Promise<void> {
  await page.getByRole("button", { name: `${result}: ` }).click();
  await expect(page.getByText(`${result} · `)).toBeVisible();
}

export function holdButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name }).click({ delay: HOLD_DURATION_MS });
}

export async function endSession(page: Page): Promise<void> {
  await holdButton(page, "Hold to end");
  await expect(page.getByRole("timer")).toBeHidden();
}
