import type { Page } from "@playwright/test";

import { apiUrl } from "./environment";

/** Leaves the requests of `pathGlob` unanswered. The returned function fails them, and later ones, with 500. */
export async function holdThenFailRequests(page: Page, pathGlob: string): Promise<() => void> {
  let releaseRequests = (): void => undefined;
  const isReleased = new Promise<void>((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(`${apiUrl}${pathGlob}`, async (route) => {
    await isReleased;
    await route.fulfill({ status: 500, json: { code: "internal", message: "" } });
  });
  return releaseRequests;
}
