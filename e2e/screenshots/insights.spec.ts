import type { Page } from "@playwright/test";

import { expect, test } from "../support/fixtures";
import { createHomeSpot, stubForecast } from "../support/forecast";
import { navigateTo, openTab, setConnected } from "../support/phone";
import { createEmptyRider } from "../support/recording";
import { createRider } from "../support/riders";
import { captureScreen } from "../support/screenshots";
import { breakTable, lockDatabase } from "../support/sqlite";

const BRIEFING_SECTIONS = { bails: "Recent bails", goal: "Your goal" };
const ANALYTICS_SECTIONS = {
  calendar: "Riding days",
  wind: "Where and when",
  heatmap: "Spot heatmap",
  ahead: "Ahead",
  "cross-training": "Cross-training",
};

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page
    .getByRole("heading", { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView({ block: "start" }));
}

async function captureSections(
  page: Page,
  screenName: string,
  stateName: string,
  sections: Record<string, string>,
): Promise<void> {
  await captureScreen(page, screenName, stateName);
  for (const [sectionName, heading] of Object.entries(sections)) {
    await scrollToHeading(page, heading);
    await captureScreen(page, screenName, `${stateName}-${sectionName}`);
  }
}

async function openBriefing(page: Page): Promise<void> {
  await navigateTo(page, "Briefing");
  await expect(page.getByRole("heading", { name: "Close to gold" })).toBeVisible();
}

test("a member with a full season", async ({ openPhone }) => {
  test.slow();
  const page = await openPhone(await createRider({ preset: "expert", isPaid: true }));
  await openBriefing(page);
  await expect(page.getByText(/^Updated /).last()).toBeVisible();
  await captureSections(page, "briefing", "full", BRIEFING_SECTIONS);

  await navigateTo(page, "Analytics");
  await expect(page.getByText(/^You ride the most/)).toBeVisible();
  await captureSections(page, "analytics", "full", ANALYTICS_SECTIONS);

  await page.getByRole("tab", { name: "12 months" }).click();
  await page.getByRole("button", { name: "Landed", exact: true }).click();
  await scrollToHeading(page, "Landing rate");
  await captureScreen(page, "analytics", "full-year");
  await page.getByRole("tab", { name: "Bails" }).click();
  await expect(page.getByText(/^You log the most bails/)).toBeVisible();
  await scrollToHeading(page, "Spot heatmap");
  await captureScreen(page, "analytics", "full-bails");
});

test("a member with three sessions, offline and online", async ({ openPhone }) => {
  test.slow();
  const rider = await createRider({ preset: "beginner", isPaid: true });
  await stubForecast(await createHomeSpot(rider));
  const page = await openPhone(rider);
  await openBriefing(page);
  await expect(page.getByText("Best window")).toBeVisible();
  await captureSections(page, "briefing", "sparse", BRIEFING_SECTIONS);

  await setConnected(page, false);
  await page.reload();
  await openBriefing(page);
  await captureScreen(page, "briefing", "offline");
  await navigateTo(page, "Analytics");
  await expect(page.getByText(/tracks aren’t on this phone/)).toBeVisible();
  await captureSections(page, "analytics", "offline", { heatmap: "Spot heatmap" });

  await openTab(page, "Home");
  await setConnected(page, true);
  await navigateTo(page, "Analytics");
  await expect(page.getByText(/^You ride the most/)).toBeVisible();
  await captureSections(page, "analytics", "sparse", { wind: "Where and when", ahead: "Ahead" });
});

test("a member without sessions or spots", async ({ openPhone }) => {
  const rider = await createRider({ preset: "new", isPaid: true });
  await rider.api.PUT("/me", { body: { sports: ["kite"], isOnboarded: true } });
  const page = await openPhone(rider);
  await openBriefing(page);
  await captureSections(page, "briefing", "empty", BRIEFING_SECTIONS);
  await navigateTo(page, "Analytics");
  await expect(page.getByText("Your numbers start with a session")).toBeVisible();
  await captureScreen(page, "analytics", "empty");
});

test("an unreadable history, then a loading forecast", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner", isPaid: true });
  await stubForecast(await createHomeSpot(rider), { isFailing: true });
  const page = await openPhone(rider);
  await expect(page.getByRole("button", { name: "Briefing" })).toBeVisible();
  const restoreTable = await breakTable(page, rider, "attempts");
  const readError = page.getByText("Your sessions couldn’t be read").filter({ visible: true });
  await navigateTo(page, "Briefing");
  await expect(readError.last()).toBeVisible();
  await captureScreen(page, "briefing", "error");
  await navigateTo(page, "Analytics");
  await expect(readError.last()).toBeVisible();
  await captureScreen(page, "analytics", "error");
  await restoreTable();

  await page.route("**/conditions", () => undefined);
  await page.reload();
  await openBriefing(page);
  await captureScreen(page, "briefing", "loading");
  await navigateTo(page, "Analytics");
  await scrollToHeading(page, "Ahead");
  await captureScreen(page, "analytics", "loading");
});

test("a loading history", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner", isPaid: true });
  const page = await openPhone(rider);
  await expect(page.getByRole("button", { name: "Briefing" })).toBeVisible();
  await lockDatabase(page, rider);
  const skeleton = page.getByRole("progressbar", { name: "Loading" }).filter({ visible: true });
  for (const screenName of ["Briefing", "Analytics"] as const) {
    await navigateTo(page, screenName);
    await expect(page.getByRole("heading", { name: screenName })).toBeVisible();
    await expect(skeleton.last()).toBeVisible();
    await captureScreen(page, screenName.toLowerCase(), "loading-history");
  }
});

test("a free rider", async ({ openPhone }) => {
  const page = await openPhone(await createEmptyRider());
  await openBriefing(page);
  await captureSections(page, "briefing", "free", BRIEFING_SECTIONS);
  await navigateTo(page, "Analytics");
  await expect(page.getByText(/^You ride the most/)).toBeVisible();
  await captureSections(page, "analytics", "free", { heatmap: "Spot heatmap", ahead: "Ahead" });
});
