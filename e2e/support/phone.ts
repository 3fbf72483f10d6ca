import type { Page } from "@playwright/test";
import type { RootStackParams, TabParams } from "@spindrift/mobile/src/navigation/params";
import type {} from "@spindrift/preview/src/phone/previewHandle";

/** Jumps to a screen once the signed-in app has mounted. */
export async function navigateTo<Name extends keyof RootStackParams>(
  page: Page,
  name: Name,
  params?: RootStackParams[Name],
): Promise<void> {
  await page.waitForFunction((routeName) => {
    const { navigation } = window.spindrift;
    return navigation.isReady() && navigation.getRootState()?.routeNames.includes(routeName);
  }, name as string);
  await page.evaluate(
    (payload) => window.spindrift.navigation.dispatch({ type: "NAVIGATE", payload }),
    { name: name as string, params: params as object | undefined, pop: name === "Tabs" },
  );
}

/** Closes any stacked screen and shows a tab. */
export function openTab<Name extends keyof TabParams>(
  page: Page,
  name: Name,
  params?: TabParams[Name],
): Promise<void> {
  return navigateTo(page, "Tabs", { screen: name, params } as RootStackParams["Tabs"]);
}

/** Airplane mode off or on. It survives `page.reload()`, which stands for an app relaunch. */
export function setConnected(page: Page, isConnected: boolean): Promise<void> {
  return page.evaluate((value) => window.spindrift.network.setConnected(value), isConnected);
}

export function advanceClock(page: Page, durationMs: number): Promise<void> {
  return page.evaluate((value) => window.spindrift.clock.advance(value), durationMs);
}

export function setClock(page: Page, time: number): Promise<void> {
  return page.evaluate((value) => window.spindrift.clock.setTime(value), time);
}
