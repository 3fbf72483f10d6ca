import { type BrowserContext, test as baseTest, expect, type Page } from "@playwright/test";
import { CREDENTIALS_KEY } from "@spindrift/fakes/src/credentials";

import { apiUrl, isLargeText, previewUrl } from "./environment";
import type { Rider } from "./riders";

type Fixtures = {
  /**
   * Opens a view of the preview in its own browser context, which stands for one phone. With a
   * `rider` it is signed in. An uncaught error on the page fails the test.
   */
  openPhone: (rider?: Rider, viewName?: string) => Promise<Page>;
};

function getCredentialItems(rider: Rider | undefined): { name: string; value: string }[] {
  if (!rider) return [];
  const credentials = { userId: rider.profile.id, token: rider.token };
  return [{ name: CREDENTIALS_KEY, value: JSON.stringify(credentials) }];
}

/** The error boundary hides a render error from `pageerror`, but reports it. */
async function printReportedErrors(page: Page): Promise<void> {
  const errors = await page.evaluate(() => window.spindrift?.crashReporter.reportedErrors ?? []);
  for (const error of errors) console.error("The app reported:", error);
}

export const test = baseTest.extend<Fixtures>({
  openPhone: async ({ browser }, provide, testInfo) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await provide(async (rider, viewName = "phone") => {
      const origins = [{ origin: previewUrl, localStorage: getCredentialItems(rider) }];
      const context = await browser.newContext({ storageState: { cookies: [], origins } });
      contexts.push(context);

      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error.stack || error.message));
      const textScale = isLargeText ? "1.3" : "1";
      await page.goto(`/?${new URLSearchParams({ view: viewName, api: apiUrl, textScale })}`);
      return page;
    });

    if (testInfo.status !== testInfo.expectedStatus) {
      await Promise.all(contexts.flatMap((context) => context.pages()).map(printReportedErrors));
    }
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, "uncaught page errors").toEqual([]);
  },
});

export { expect };
