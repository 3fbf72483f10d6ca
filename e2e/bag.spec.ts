import { expect, test } from "./support/fixtures";
import { navigateTo, openTab } from "./support/phone";
import { createEmptyRider } from "./support/recording";
import { createRider } from "./support/riders";

test("a card dealt while the card viewer is open is revealed when it closes", async ({
  openPhone,
}) => {
  const page = await openPhone(await createRider({ preset: "beginner" }));
  const reveal = page.getByRole("dialog", { name: "New card" });
  await openTab(page, "Bag");
  await page.getByTestId("bag-card").first().click();
  await page.evaluate(() => window.spindrift.revealCards([{ trickId: "kite-pop", kind: "card" }]));
  await expect(reveal).toBeHidden();

  await page.getByRole("button", { name: "Close" }).click();

  await expect(reveal).toBeVisible();
});

test("the card viewer opens at a card far down the bag and pages back", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "expert" }));
  const viewer = page.getByRole("dialog");
  await openTab(page, "Bag");
  await page.getByRole("button", { name: "Filter and sort" }).click();
  await page.getByRole("radio", { name: "A to Z" }).click();
  await page.getByRole("button", { name: /^Show \d+ cards$/ }).click();
  await page.getByTestId("bag-card").first().hover();
  await page.mouse.wheel(0, 100_000);
  const cardName = /^Wind window control, /;
  await page.getByRole("button", { name: cardName }).click();
  await expect(viewer.getByRole("img", { name: cardName })).toBeInViewport({ ratio: 1 });

  await viewer.getByRole("button", { name: "Previous card" }).click();

  await expect(viewer.getByRole("img", { name: cardName })).toBeHidden();
});

test("a marked trick is revealed, joins the bag and leaves it when unmarked", async ({
  openPhone,
}) => {
  const rider = await createEmptyRider();
  const getServerPoints = async () => (await rider.api.GET("/bag")).data?.points;
  const page = await openPhone(rider);

  await navigateTo(page, "TrickDetail", { trickId: "kite-back-roll" });
  await page.getByRole("button", { name: "Mark landed" }).click();
  await expect(page.getByRole("dialog", { name: "New card" }).getByText("+3 points")).toBeVisible();
  await page.getByRole("button", { name: "Add to bag" }).click();
  await expect.poll(getServerPoints).toBe(3);

  await openTab(page, "Bag");
  await page.getByRole("button", { name: "Back roll, Landed" }).click();
  await page.getByRole("button", { name: "Flip card" }).click();
  await expect(page.getByRole("group", { name: /^Marked landed/ })).toBeVisible();

  await page.getByRole("button", { name: "View trick" }).click();
  await page.getByRole("button", { name: "Landed. Mark unlanded" }).click();
  await page.getByRole("button", { name: "Mark unlanded", exact: true }).click();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByText("Your first card is waiting")).toBeVisible();
  await expect.poll(getServerPoints).toBe(0);
});
