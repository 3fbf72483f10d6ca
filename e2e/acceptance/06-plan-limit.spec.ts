import { expect, test } from "../support/fixtures";
import { createPlans, listServerPlans } from "../support/plans";
import { createRider } from "../support/riders";

test("a free rider's fourth plan shows the upgrade prompt and is not saved", async ({
  openPhone,
}) => {
  const rider = await createRider({ preset: "beginner" });
  await createPlans(rider, ["First", "Second", "Third"]);
  const page = await openPhone(rider);

  await page.getByRole("button", { name: "Plan today’s session" }).click();
  await page.getByRole("textbox", { name: "Plan name" }).fill("Fourth");
  await page.getByRole("button", { name: "Save plan" }).click();

  await expect(page.getByText("Free riders keep 3 saved plans.")).toBeVisible();
  await page.getByRole("button", { name: "Not now" }).click();
  await page.getByRole("button", { name: "Saved plans" }).click();
  await expect(page.getByRole("button", { name: /^Delete / })).toHaveCount(3);
  await expect(page.getByRole("button", { name: "Delete Fourth" })).toHaveCount(0);
  expect((await listServerPlans(rider)).map((plan) => plan.name)).toEqual([
    "First",
    "Second",
    "Third",
  ]);
});
