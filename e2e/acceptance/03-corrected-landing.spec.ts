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

test("changing the only landing of a trick to bailed removes its card from the bag", async ({
  openPhone,
}) => {
  const rider = await createRider({ preset: "beginner" });
  const page = await openPhone(rider);
  const bagCard = page.getByRole("button", { name: /^Back roll, Landed/ });
  const listServerTrickIds = async () =>
    (await rider.api.GET("/bag")).data?.entries.map(({ trickId }) => trickId);

  await startSession(page);
  await simulateRide(page, 60);
  await pickTrick(page, "Back roll");
  await logAttempt(page, "Landed");
  await endSession(page);
  await page.getByRole("button", { name: "Save session" }).click();
  await openTab(page, "Bag");
  await expect(bagCard).toBeVisible();
  await expect.poll(listServerTrickIds).toContain("kite-back-roll");

  await openTab(page, "Sessions");
  await page.getByRole("button", { name: / · 1 of 1 landed · Synced/ }).click();
  await page.getByRole("button", { name: "Edit attempt: Back roll, Landed" }).click();
  await page.getByRole("radio", { name: "Bailed" }).click();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByText("0 of 1 landed").filter({ visible: true })).toBeVisible();

  await openTab(page, "Bag");
  await expect(page.getByTestId("bag-card").first()).toBeVisible();
  await expect(bagCard).toBeHidden();
  await expect.poll(listServerTrickIds).not.toContain("kite-back-roll");
});
