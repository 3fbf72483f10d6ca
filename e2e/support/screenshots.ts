import path from "node:path";

import { expect, type Page } from "@playwright/test";
import tokens from "@spindrift/theme/tokens.json";

import { isLargeText, isSmallScreen } from "./environment";

type ColorScheme = "light" | "dark";

const RENDER_DELAY_MS = 300;
const ATTEMPT_TIMEOUT_MS = 2000;
const THEME_TIMEOUT_MS = 20_000;
const OUTPUT_DIRECTORY = path.join(
  "screenshots",
  [isSmallScreen && "small-screen", isLargeText && "large-text"].filter(Boolean).join("-"),
);

function toCssColor(hexColor: string): string {
  const channels = [1, 3, 5].map((index) => Number.parseInt(hexColor.slice(index, index + 2), 16));
  return `rgb(${channels.join(", ")})`;
}

async function emulateColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

/**
 * Resolves once the app has rendered in `colorScheme`. Chromium drops the change event if a render
 * reads the scheme before the next frame, so a failed attempt switches back and tries again.
 */
async function applyTheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  const themeRoot = page.getByTestId("theme-root");
  // The watch has no theme root, because it has a single theme.
  if ((await themeRoot.count()) === 0) return emulateColorScheme(page, colorScheme);

  const expectedColor = toCssColor(tokens[colorScheme].background);
  let attemptCount = 0;
  await expect(async () => {
    attemptCount += 1;
    if (attemptCount > 1) await emulateColorScheme(page, colorScheme === "dark" ? "light" : "dark");
    await emulateColorScheme(page, colorScheme);
    await expect(themeRoot).toHaveCSS("background-color", expectedColor, {
      timeout: ATTEMPT_TIMEOUT_MS,
    });
  }).toPass({ timeout: THEME_TIMEOUT_MS });
}

/** Writes `<screenName>.<stateName>.<light|dark>.png`. Wait for the screen's content first. */
export async function captureScreen(
  page: Page,
  screenName: string,
  stateName: string,
): Promise<void> {
  for (const colorScheme of ["light", "dark"] as const) {
    await applyTheme(page, colorScheme);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${screenName}.${stateName}.${colorScheme}.png`),
      animations: "disabled",
    });
  }
  await applyTheme(page, "light");
}
