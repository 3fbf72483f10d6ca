import { expect, test } from "../support/fixtures";
import { navigateTo, openTab } from "../support/phone";
import { createRider } from "../support/riders";
import { captureScreen } from "../support/screenshots";

test("path of a beginner", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "beginner" }));
  await openTab(page, "Tricks");
  await expect(page.getByRole("button", { name: /Change set$/ })).toBeVisible();
  await captureScreen(page, "path", "beginner");

  await openTab(page, "Tricks", { focusTrickId: "kite-back-roll-to-toeside" });
  await captureScreen(page, "path", "locked");

  await page.getByRole("button", { name: /^Next set/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "path", "linked-sets");

  await openTab(page, "Tricks", { focusTrickId: "kite-contra-loop-front-roll" });
  await captureScreen(page, "path", "long-labels");
});

test("path of an expert", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "expert" }));
  await openTab(page, "Tricks");
  await expect(page.getByRole("button", { name: /Change set$/ })).toBeVisible();
  await captureScreen(page, "path", "expert");

  await openTab(page, "Tricks", { focusTrickId: "kite-back-roll" });
  await captureScreen(page, "path", "many-branches");

  await page.getByRole("button", { name: /Change set$/ }).click();
  await expect(page.getByText("Up next for you")).toBeVisible();
  await captureScreen(page, "path", "set-picker");
});

test("goal path", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  await rider.api.DELETE("/goals/{sport}", { params: { path: { sport: "kite" } } });
  const page = await openPhone(rider);
  await navigateTo(page, "GoalPath", { sport: "kite" });
  await expect(page.getByText("What are you chasing?")).toBeVisible();
  await captureScreen(page, "goal-path", "empty");

  await page.getByRole("button", { name: "Pin a goal" }).click();
  await page.getByRole("searchbox").fill("raley");
  await captureScreen(page, "goal-path", "picker");

  await page.getByRole("dialog").getByText("Raley", { exact: true }).click();
  await expect(page.getByText(/tricks to go/)).toBeVisible();
  await captureScreen(page, "goal-path", "pinned");
});

test("landed goal", async ({ openPhone }) => {
  const rider = await createRider({ preset: "expert" });
  await rider.api.PUT("/goals/{sport}", {
    params: { path: { sport: "kite" } },
    body: { trickId: "kite-back-roll" },
  });
  const page = await openPhone(rider);
  await navigateTo(page, "GoalPath", { sport: "kite" });
  await expect(page.getByText("Goal landed")).toBeVisible();
  await captureScreen(page, "goal-path", "landed");
});

test("catalogue", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "expert", isPaid: false }));
  await openTab(page, "Tricks", { sport: "kite", view: "decks" });
  await expect(page.getByText("Hooked Freestyle")).toBeVisible();
  await captureScreen(page, "catalogue", "decks");

  await openTab(page, "Tricks", { sport: "surf", view: "decks" });
  await page.getByText("Foil Surfing").scrollIntoViewIfNeeded();
  await captureScreen(page, "catalogue", "early-access");

  await page.getByText("Foil Surfing").click();
  await expect(page.getByRole("button", { name: "Unlock" })).toBeVisible();
  await captureScreen(page, "deck", "paid-preview");

  await navigateTo(page, "Deck", { deckId: "kite-hooked-freestyle" });
  await expect(page.getByRole("heading", { name: "Pops and jumps" })).toBeVisible();
  await captureScreen(page, "deck", "default");

  await page.getByRole("checkbox", { name: "Locked" }).click();
  await expect(page.getByText("No match")).toBeVisible();
  await captureScreen(page, "deck", "no-match");

  await openTab(page, "Tricks");
  await navigateTo(page, "Deck", { deckId: "kite-old-school" });
  await expect(page.getByRole("heading", { name: "Old School" })).toBeVisible();
  await captureScreen(page, "deck", "in-progress");

  await openTab(page, "Tricks", { view: "path", focusTrickId: "surf-towed-foil-flight" });
  await expect(page.getByRole("button", { name: "Unlock" })).toBeVisible();
  await captureScreen(page, "path", "paid-preview");
});

test("trick search", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "expert" }));
  await navigateTo(page, "TrickSearch");
  await expect(page.getByRole("searchbox")).toBeVisible();
  await captureScreen(page, "trick-search", "default");

  await page.getByRole("searchbox").fill("fs 360");
  await expect(page.getByText("Frontside 360", { exact: true }).first()).toBeVisible();
  await captureScreen(page, "trick-search", "results");

  await page.getByRole("searchbox").fill("moonwalk flip");
  await expect(page.getByText("No match")).toBeVisible();
  await captureScreen(page, "trick-search", "no-match");
});
