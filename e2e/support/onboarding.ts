import type { Page } from "@playwright/test";
import { getTrick } from "@spindrift/catalog";

import { getMailedCode } from "./riders";

/** The first three Grom tricks of kite's checklist. */
export const FIRST_KITE_TRICK_IDS = [
  "kite-wind-window-control",
  "kite-quick-release",
  "kite-assisted-launch-and-landing",
];

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByRole("button", { name: "Continue with email" }).click();
  await page.getByLabel("Sign-in code").waitFor();
}

export async function signInByEmail(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await page.getByLabel("Sign-in code").fill(await getMailedCode(email));
}

export async function pickSports(page: Page, sportNames: string[]): Promise<void> {
  for (const name of sportNames) await page.getByRole("checkbox", { name }).click();
  await page.getByLabel("Your name").fill("Alex");
}

export async function selectTricks(page: Page, trickIds: string[]): Promise<void> {
  for (const trickId of trickIds) {
    await page.getByRole("checkbox", { name: getTrick(trickId).name, exact: true }).click();
  }
}

export function pressContinue(page: Page): Promise<void> {
  return page.getByRole("button", { name: "Continue", exact: true }).click();
}

/** From the first step to Home, as a kiter at the current location. */
export async function completeOnboarding(page: Page, trickIds: string[]): Promise<void> {
  await pickSports(page, ["Kiteboarding"]);
  await pressContinue(page);
  await selectTricks(page, trickIds);
  await pressContinue(page);
  await page.getByRole("button", { name: "Use my location" }).click();
  await page.getByLabel("Spot name").fill("Los Lances");
  await page.getByRole("button", { name: "Set home spot" }).click();
  await page.getByRole("button", { name: "Add to bag" }).click();
}
