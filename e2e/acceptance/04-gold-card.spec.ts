import { expect, test } from "../support/fixtures";
import { openTab } from "../support/phone";
import { createRider } from "../support/riders";
import { chooseTrick, logPastLandings } from "../support/sessions";

test("the tenth landing of a trick across three sessions deals its gold card", async ({
  openPhone,
}) => {
  const rider = await createRider({ preset: "beginner" });
  const page = await openPhone(rider);
  const trickName = "Back roll";
  const addToBag = page.getByRole("button", { name: "Add to bag" });

  await logPastLandings(page, { date: "2025-06-01", trickName, landCount: 4 });
  await addToBag.click();
  await openTab(page, "Sessions");
  await logPastLandings(page, { date: "2025-06-08", trickName, landCount: 3 });
  await openTab(page, "Sessions");
  await logPastLandings(page, { date: "2025-06-15", trickName, landCount: 2 });
  await expect(page.getByText("Gold card")).toBeHidden();

  await page.getByRole("button", { name: "Add attempt" }).click();
  await page.getByRole("button", { name: "Choose a trick" }).click();
  await chooseTrick(page, trickName);
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByText("10 landings across 3 sessions")).toBeVisible();
  await addToBag.click();

  await expect(page.getByRole("button", { name: /^Gold card: Back roll/ })).toBeVisible();
  await openTab(page, "Bag");
  await expect(page.getByRole("button", { name: /^Back roll, Mastered/ })).toBeAttached();
  await expect
    .poll(async () => (await rider.api.GET("/bag")).data?.entries)
    .toContainEqual(expect.objectContaining({ trickId: "kite-back-roll", state: "mastered" }));
});
