import { DAY_MS } from "@spindrift/domain";

import { expect, test } from "./support/fixtures";
import { advanceClock, navigateTo } from "./support/phone";
import { createRider } from "./support/riders";

test("a purchase is verified and stored by the server", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const page = await openPhone(rider);
  await navigateTo(page, "Subscription");

  await page.getByRole("button", { name: /^Join for/ }).click();

  await expect(page.getByText("You’re a member")).toBeVisible();
  expect((await rider.api.GET("/me")).data?.isPaid).toBe(true);
});

test("a membership lapses with the clock", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner", isPaid: true });
  const page = await openPhone(rider);
  await navigateTo(page, "Tabs");

  await advanceClock(page, rider.profile.paidUntil! - Date.now() + DAY_MS);
  await navigateTo(page, "Subscription");

  await expect(page.getByText(/Your membership ended on/)).toBeVisible();
});
