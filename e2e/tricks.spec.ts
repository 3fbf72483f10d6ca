import { expect, test } from "./support/fixtures";
import { openTab } from "./support/phone";
import { createRider } from "./support/riders";

test("a pinned goal shows its path and reaches a second phone", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  await rider.api.DELETE("/goals/{sport}", { params: { path: { sport: "kite" } } });
  const page = await openPhone(rider);
  await openTab(page, "Tricks", { sport: "kite" });

  await page.getByRole("button", { name: "Pin a goal" }).click();
  await page.getByRole("button", { name: "Pin a goal" }).click();
  await page.getByRole("searchbox").fill("kgb");
  const goalUpload = page.waitForResponse(
    (response) => response.url().endsWith("/goals/kite") && response.request().method() === "PUT",
  );
  await page.getByRole("dialog").getByText("KGB", { exact: true }).click();
  await expect(page.getByText(/\d+ tricks to go/)).toBeVisible();
  await goalUpload;

  const secondPage = await openPhone(rider);
  await openTab(secondPage, "Tricks", { sport: "kite" });
  await expect(secondPage.getByRole("button", { name: /^Goal: KGB, \d+ to go$/ })).toBeVisible();
});

test("search finds an abbreviated name and opens the trick", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "beginner" }));
  await openTab(page, "Tricks", { sport: "kite" });

  await page.getByRole("button", { name: "Search tricks" }).click();
  await page.getByRole("searchbox").fill("BACK-ROLL to ts");
  await page.getByRole("button", { name: /^Back roll to toeside Am/ }).click();

  await expect(page.getByRole("heading", { name: "Back roll to toeside" })).toBeVisible();
});
