import { expect, test } from "../support/fixtures";
import { openTab } from "../support/phone";
import {
  endSession,
  logAttempt,
  pickTrick,
  simulateRide,
  startSession,
} from "../support/recording";
import { createRider } from "../support/riders";

test("a first landing in a phone session gets a pin on the review map and a new card", async ({
  openPhone,
}) => {
  const page = await openPhone(await createRider({ preset: "beginner" }));
  await startSession(page);
  await simulateRide(page, 180);
  await pickTrick(page, "Front roll");
  await logAttempt(page, "Landed");
  await simulateRide(page, 60);
  await endSession(page);

  await expect(page.getByTestId("map-pin")).toHaveAccessibleName(/^Landed Front roll at /);
  await expect(page.getByTestId("map-pin")).toBeInViewport();
  await expect(page.getByLabel("New card: Front roll")).toBeVisible();

  await page.getByRole("button", { name: "Save session" }).click();
  await openTab(page, "Bag");
  await expect(page.getByRole("button", { name: "Front roll, Landed" })).toBeVisible();
});
