import {
  confirmDeletion,
  hasLocalData,
  openDeletionDialog,
  waitForDeletionNotice,
} from "../support/account";
import { expect, test } from "../support/fixtures";
import { completeOnboarding, FIRST_KITE_TRICK_IDS, signInByEmail } from "../support/onboarding";
import { openTab } from "../support/phone";
import { createRider } from "../support/riders";

test("after deleting the account, signing in again starts onboarding in an empty app", async ({
  openPhone,
}) => {
  const rider = await createRider({ preset: "beginner" });
  const page = await openPhone(rider);
  await page.getByRole("button", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Delete account" }).click();
  await expect(page.getByRole("group", { name: "Sessions 3" })).toBeVisible();

  await page.getByRole("button", { name: "Delete my account" }).click();
  await confirmDeletion(page);

  await waitForDeletionNotice(page);
  expect(await hasLocalData(page, rider.profile.id)).toBe(false);
  expect((await rider.api.GET("/me")).error).toMatchObject({ code: "account_deleted" });

  await signInByEmail(page, rider.email);
  await expect(page.getByText("What do you ride?")).toBeVisible();
  await completeOnboarding(page, FIRST_KITE_TRICK_IDS);
  await openTab(page, "Bag");
  await expect(page.getByTestId("bag-card")).toHaveCount(FIRST_KITE_TRICK_IDS.length);
  await openTab(page, "Sessions");
  await expect(page.getByText("Your first session starts here")).toBeVisible();
});

test("after deleting an Apple account, the same Apple id starts onboarding again", async ({
  openPhone,
}) => {
  const rider = await createRider({ preset: "beginner" });
  const page = await openPhone();
  await page.evaluate((email) => window.spindrift.identity.store.setState({ email }), rider.email);
  await page.getByRole("button", { name: "Continue with Apple" }).click();
  await page.getByRole("button", { name: "Profile" }).waitFor();
  await openDeletionDialog(page);
  await confirmDeletion(page);
  await waitForDeletionNotice(page);

  await page.getByRole("button", { name: "Continue with Apple" }).click();

  await expect(page.getByText("What do you ride?")).toBeVisible();
});
