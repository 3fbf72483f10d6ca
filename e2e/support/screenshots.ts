import path from "node:path";

import type { Page } from "@playwright/test";

import { isLargeText, isSmallScreen } from "./environment";

const RENDER_DELAY_MS = 300;
const OUTPUT_DIRECTORY = path.join(
  "screenshots",
  [isSmallScreen && "small-screen", isLargeText && "large-text"].filter(Boolean).join("-"),
);

/** Writes `<screenName>.<stateName>.<light|dark>.png`. Wait for the screen's content first. */
export async function captureScreen(
  page: Page,
  screenName: string,
  stateName: string,
): Promise<void> {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${screenName}.${stateName}.${colorScheme}.png`),
      animations: "disabled",
    });
  }
  await page.emulateMedia({ colorScheme: "light" });
  // Chromium drops the change event if a mounting component reads the scheme before the next frame.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}
