import { expect, test } from "../support/fixtures";
import { createHomeSpot, stubForecast } from "../support/forecast";
import { createRider } from "../support/riders";

test("18 kt gusting 22 at a spot with a kite range of 15-25 kt is Go", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const spot = await createHomeSpot(rider, {
    sportRanges: [{ sport: "kite", minKt: 15, maxKt: 25, goodDirs: [] }],
  });
  await stubForecast(spot, { hours: [{ windKt: 18, gustKt: 22, windDir: 270 }] });

  const page = await openPhone(rider);

  await expect(page.getByRole("heading", { name: "Go", exact: true })).toBeVisible();
  await page.getByRole("link", { name: "48-hour forecast" }).click();
  await expect(
    page.getByRole("group", { name: "Kite: Go. 18 kt, gusts 22, inside 15–25." }),
  ).toBeVisible();
});
