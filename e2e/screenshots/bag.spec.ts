import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";
import { type CardAward, DAY_MS, type Sport } from "@spindrift/domain";

import { expect, test } from "../support/fixtures";
import { navigateTo, openTab } from "../support/phone";
import { createRider, type Rider } from "../support/riders";
import { captureScreen } from "../support/screenshots";
import { lockDatabase } from "../support/sqlite";

const MARKED_TRICK_IDS = [
  "kite-water-start",
  "kite-toeside-ride",
  "kite-sent-jump",
  "kite-kgb",
  "kite-raley",
  "wake-tantrum",
  "wake-boardslide",
  "wing-foiling-gybe",
  "wing-frontside-360",
  "surf-frontside-air-reverse",
  "surf-frontside-cutback",
  "wake-tail-grab",
];

async function createOnboardedRider(sports: Sport[]): Promise<Rider> {
  const rider = await createRider({ preset: "new" });
  await rider.api.PUT("/me", { body: { sports, isOnboarded: true } });
  return rider;
}

/** Twelve marks, a mastered back roll and a front roll with 6 landings. */
async function createCollector(): Promise<Rider> {
  const rider = await createOnboardedRider(["kite", "wing", "wake", "surf"]);
  for (const [index, trickId] of MARKED_TRICK_IDS.entries()) {
    const body = { source: "manual", markedAt: Date.now() - (90 - index) * DAY_MS } as const;
    await rider.api.PUT("/marks/{trickId}", { params: { path: { trickId } }, body });
  }
  const spotId = randomUUID();
  await rider.api.PUT("/spots/{id}", {
    params: { path: { id: spotId } },
    body: {
      name: "Jericoacoara Main Beach Lagoon",
      lat: 36.02,
      lon: -5.63,
      tideStationId: null,
      sportRanges: [],
    },
  });

  for (const [sessionIndex, name] of ["Sunday poniente", "", "After work"].entries()) {
    const startedAt = Date.now() - (20 - sessionIndex * 6) * DAY_MS;
    const attempts = Array.from({ length: 12 }, (_, index) => ({
      id: randomUUID(),
      trickId: index < 7 ? "kite-back-roll" : "kite-front-roll",
      result: index % 7 < 3 ? ("bailed" as const) : ("landed" as const),
      at: startedAt + index * 60_000,
      lat: null,
      lon: null,
      edited: false,
    }));
    const conditions = {
      windKt: 18,
      gustKt: 22,
      windDir: 250,
      waveM: null,
      periodS: null,
      tideM: null,
    };
    await rider.api.POST("/sessions", {
      body: {
        id: randomUUID(),
        sport: "kite",
        spotId,
        name,
        source: "phone",
        state: "reviewed",
        startedAt,
        endedAt: startedAt + 3_600_000,
        timeZone: "Europe/Madrid",
        distanceM: 0,
        maxSpeedKmh: 0,
        avgHr: null,
        conditions,
        routePreview: "",
        track: [],
        attempts,
      },
    });
  }
  return rider;
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

async function captureTrickDetail(page: Page, trickId: string, stateName: string): Promise<void> {
  await openTab(page, "Bag");
  await navigateTo(page, "TrickDetail", { trickId });
  await expect(page.getByText("Coach’s cue")).toBeVisible();
  await captureScreen(page, "trick-detail", stateName);
}

async function captureReveal(page: Page, awards: CardAward[], stateName: string): Promise<void> {
  await page.evaluate((value) => window.spindrift.revealCards(value), awards);
  await expect(page.getByRole("button", { name: "Add to bag" })).toBeVisible();
  await captureScreen(page, "card-reveal", stateName);
  await pressButton(page, "Add to bag");
}

test("an empty bag", async ({ openPhone }) => {
  const page = await openPhone(await createOnboardedRider(["kite"]));
  await openTab(page, "Bag");
  await expect(page.getByText("Your first card is waiting")).toBeVisible();
  await captureScreen(page, "bag", "empty");
});

test("the bag, a card's two faces and the filter", async ({ openPhone }) => {
  const page = await openPhone(await createCollector());
  await openTab(page, "Bag");
  await expect(page.getByTestId("bag-card").first()).toBeVisible();
  await captureScreen(page, "bag", "default");

  await pressButton(page, "Back roll, Mastered");
  await captureScreen(page, "bag", "card");
  await pressButton(page, "Flip card");
  await captureScreen(page, "bag", "card-history");
  await pressButton(page, "Next card");
  await expect(page.getByText("3 of 14")).toBeVisible();
  await captureScreen(page, "bag", "next-card");
  await pressButton(page, "Flip card");
  await captureScreen(page, "bag", "marked-card-history");
  await pressButton(page, "Close");

  await pressButton(page, "Filter and sort");
  await page.getByRole("switch", { name: "Gold cards only" }).click();
  await captureScreen(page, "bag", "filter");
  await page.getByRole("checkbox", { name: "Pro" }).click();
  await pressButton(page, "No cards");
  await captureScreen(page, "bag", "no-match");
});

test("trick detail", async ({ openPhone }) => {
  const page = await openPhone(await createCollector());
  await captureTrickDetail(page, "kite-back-roll", "mastered");
  await captureTrickDetail(page, "wake-switch-heelside-backside-180", "locked");
  await captureTrickDetail(page, "surf-towed-foil-flight", "paid-preview");
  await captureTrickDetail(page, "kite-double-front-roll", "up-next");
  await pressButton(page, "Mark landed");
  await expect(page.getByRole("button", { name: "Add to bag" })).toBeVisible();
  await captureScreen(page, "card-reveal", "single");
  await pressButton(page, "Add to bag");

  await captureTrickDetail(page, "kite-front-roll", "landed");
  await page
    .getByRole("heading", { name: "Leads to" })
    .evaluate((heading) => heading.scrollIntoView({ block: "center" }));
  await captureScreen(page, "trick-detail", "related");
  await pressButton(page, "Landed. Mark unlanded");
  await captureScreen(page, "trick-detail", "logged-landings");
  await pressButton(page, "Close");

  await captureTrickDetail(page, "wing-foiling-gybe", "marked");
  await pressButton(page, "Landed. Mark unlanded");
  await captureScreen(page, "trick-detail", "unmark");
});

test("a dropped sport, a pinned goal and an unknown trick", async ({ openPhone }) => {
  const rider = await createCollector();
  await rider.api.PUT("/me", { body: { sports: ["kite"] } });
  const page = await openPhone(rider);
  await openTab(page, "Bag");
  await page.getByText(/you’ve dropped/).scrollIntoViewIfNeeded();
  await captureScreen(page, "bag", "dropped-sport");

  await navigateTo(page, "TrickDetail", { trickId: "kite-s-bend" });
  await page.getByText("Pin as goal").click();
  await expect(page.getByRole("button", { name: "Unpin goal" })).toBeVisible();
  await captureScreen(page, "trick-detail", "pinned-goal");

  await navigateTo(page, "TrickDetail", { trickId: "kite-unreleased" });
  await expect(page.getByText("Trick not found")).toBeVisible();
  await captureScreen(page, "trick-detail", "not-found");
});

test("attempts that cannot be read", async ({ openPhone }) => {
  const rider = await createCollector();
  const page = await openPhone(rider);
  await openTab(page, "Bag");
  await page.evaluate(
    (userId) => window.spindrift.runSql(userId, "DROP TABLE attempts"),
    rider.profile.id,
  );

  await pressButton(page, "Back roll, Mastered");
  await pressButton(page, "Flip card");
  await expect(page.getByText("This card’s history couldn’t be read.")).toBeVisible();
  await captureScreen(page, "bag", "history-error");

  await pressButton(page, "View trick");
  await page.getByText("Your tries couldn’t be read.").scrollIntoViewIfNeeded();
  await captureScreen(page, "trick-detail", "stats-error");
});

test("attempts that are still loading", async ({ openPhone }) => {
  const rider = await createCollector();
  const page = await openPhone(rider);
  await openTab(page, "Bag");
  await lockDatabase(page, rider);

  await pressButton(page, "Front roll, Landed");
  await pressButton(page, "Flip card");
  await captureScreen(page, "bag", "history-loading");
});

test("the gold, batch and level-up reveals", async ({ openPhone }) => {
  const page = await openPhone(await createCollector());
  await openTab(page, "Bag");
  await captureReveal(page, [{ trickId: "kite-back-roll", kind: "gold" }], "gold");

  const trickIds = [...MARKED_TRICK_IDS, "wake-kgb", "kite-s-bend"];
  await captureReveal(
    page,
    trickIds.map((trickId) => ({ trickId, kind: "card" })),
    "batch",
  );
  await expect(page.getByRole("heading", { name: "Level up" })).toBeVisible();
  await captureScreen(page, "card-reveal", "level-up");
});
