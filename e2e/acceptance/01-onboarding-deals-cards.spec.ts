import { expect, test } from "../support/fixtures";
import { completeOnboarding, FIRST_KITE_TRICK_IDS, signInByEmail } from "../support/onboarding";
import { createEmail } from "../support/riders";

test("a new kiter who marks 3 Grom tricks has 3 cards at level 1", async ({ openPhone }) => {
  const page = await openPhone();
  await signInByEmail(page, createEmail());
  await completeOnboarding(page, FIRST_KITE_TRICK_IDS);

  await page.getByRole("tab", { name: "Bag" }).click();

  await expect(page.getByTestId("bag-card")).toHaveCount(3);
  await expect(page.getByRole("group", { name: "Level 1" })).toBeVisible();
});
