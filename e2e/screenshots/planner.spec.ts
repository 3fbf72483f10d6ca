import { expect, test } from "../support/fixtures";
import { createHomeSpot, stubForecast } from "../support/forecast";
import { navigateTo, setConnected } from "../support/phone";
import { createPlans } from "../support/plans";
import { createRider } from "../support/riders";
import { captureScreen } from "../support/screenshots";

test("an expert's plan", async ({ openPhone }) => {
  const rider = await createRider({ preset: "expert" });
  await stubForecast(await createHomeSpot(rider));
  const page = await openPhone(rider);
  await navigateTo(page, "Planner", { sport: "kite" });
  await expect(page.getByRole("heading", { name: "8 tricks" })).toBeVisible();
  await captureScreen(page, "planner", "default");

  await page
    .getByRole("button", { name: /^Remove / })
    .last()
    .click();
  await page.getByRole("button", { name: "Save plan" }).click();
  await expect(page.getByRole("button", { name: "Send to watch" })).toBeVisible();
  await expect(page.getByText("Plan saved")).toBeHidden();
  await captureScreen(page, "planner", "saved");
  await page.getByRole("button", { name: "Saved plans" }).click();
  await captureScreen(page, "saved-plans", "default");

  await page.getByRole("button", { name: "New plan" }).click();
  await page.getByRole("button", { name: "Save plan" }).click();
  await captureScreen(page, "planner", "free-limit");
});

test("a calm day", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  await stubForecast(await createHomeSpot(rider), { hours: [{ windKt: 4, gustKt: 6 }] });
  const page = await openPhone(rider);
  await navigateTo(page, "Planner");
  await expect(page.getByText("Fewer than three")).toBeVisible();
  await captureScreen(page, "planner", "filled-up");
  await page.getByRole("button", { name: "Saved plans" }).click();
  await captureScreen(page, "saved-plans", "empty");

  await page.getByRole("button", { name: "Plan a session" }).click();
  const removeButtons = page.getByRole("button", { name: /^Remove / });
  for (const count of [3, 2, 1]) {
    await expect(removeButtons).toHaveCount(count);
    await removeButtons.first().click();
  }
  await expect(removeButtons).toHaveCount(0);
  await captureScreen(page, "planner", "empty");
});

test("unknown conditions and a draft", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  await stubForecast(await createHomeSpot(rider), { isFailing: true });
  const page = await openPhone(rider);
  await navigateTo(page, "Planner");
  await expect(page.getByText("Conditions are unknown")).toBeVisible();
  await captureScreen(page, "planner", "unknown-conditions");

  await setConnected(page, false);
  await page.getByRole("button", { name: "Save plan" }).click();
  await createPlans(rider, ["Rolls", "Light-wind transitions and pop", "Jumps"]);
  await setConnected(page, true);
  await expect(page.getByText("Only on this phone")).toBeVisible();
  await page.getByRole("button", { name: "Saved plans" }).click();
  await expect(page.getByText("Draft", { exact: true })).toBeVisible();
  await expect(page.getByText("Plan saved")).toBeHidden();
  await captureScreen(page, "saved-plans", "draft");

  await setConnected(page, false);
  await captureScreen(page, "saved-plans", "offline");
  await page
    .getByRole("button", { name: /^Delete / })
    .first()
    .click();
  await captureScreen(page, "saved-plans", "delete");
});
