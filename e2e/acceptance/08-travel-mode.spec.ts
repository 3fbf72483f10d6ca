import { offsetPosition } from "@spindrift/domain";

import { expect, test } from "../support/fixtures";
import { createHomeSpot, stubForecast } from "../support/forecast";
import { createRider } from "../support/riders";

test("travel mode shows the conditions 200 km from home", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const home = await createHomeSpot(rider);
  const destination = offsetPosition(home, 0, 200_000);
  await stubForecast(home, { hours: [{ windKt: 5, gustKt: 7 }] });
  await stubForecast(destination, { hours: [{ windKt: 21, gustKt: 26 }] });
  const page = await openPhone(rider);
  await page.getByRole("link", { name: "48-hour forecast" }).click();
  await expect(page.getByRole("group", { name: "Kite: No go. 5 kt, gusts 7" })).toBeVisible();

  await page.getByRole("switch", { name: "Travel mode" }).click();
  await page.evaluate((position) => window.spindrift.location.setPosition(position), destination);

  await expect(page.getByRole("button", { name: "Spot: Your location" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Kite: Go. 21 kt, gusts 26" })).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByRole("button", { name: "Your location, travel mode on" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Go", exact: true })).toBeVisible();
});
