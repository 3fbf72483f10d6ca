import { expect, test } from "./support/fixtures";
import { createHomeSpot, stubForecast } from "./support/forecast";
import { navigateTo, openTab, setClock, setConnected } from "./support/phone";
import { createRider } from "./support/riders";
import { uploadRide } from "./support/sessions";

test("a member starts a session from the briefing while offline", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner", isPaid: true });
  await stubForecast(await createHomeSpot(rider));
  const page = await openPhone(rider);
  await expect(page.getByRole("heading", { name: "Go", exact: true })).toBeVisible();
  await setConnected(page, false);
  await page.reload();

  await page.getByRole("button", { name: "Briefing" }).click();
  await expect(page.getByText("18 kt, gusts 22, inside 15–25")).toBeVisible();
  await expect(page.getByText("Start with")).toBeVisible();
  await page.getByRole("button", { name: "Start session" }).click();

  await expect(page.getByRole("heading", { name: "Start session" })).toBeVisible();
});

test("a touch on the trend chart selects a bucket", async ({ openPhone }) => {
  const rider = await createRider({ preset: "new", isPaid: true });
  await rider.api.PUT("/me", { body: { sports: ["kite"], isOnboarded: true } });
  await uploadRide(rider, { startedAt: Date.parse("2026-06-17T10:00Z") });
  const page = await openPhone(rider);
  await openTab(page, "Sessions");
  await setClock(page, Date.parse("2026-06-17T12:00Z"));
  await page.getByRole("button", { name: "Analytics" }).click();
  const chart = page.getByRole("slider", { name: "Time on the water by week" });
  await expect(chart).toHaveAttribute("aria-valuetext", /^Week of 15 Jun: .*, 1 session$/);

  await chart.click({ position: { x: 10, y: 100 } });

  await expect(chart).toHaveAttribute("aria-valuetext", /0\smin, 0 sessions$/);
});

test("the heatmap downloads its tracks on reconnecting", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "beginner", isPaid: true }));
  await openTab(page, "Sessions");
  await setConnected(page, false);
  await navigateTo(page, "Analytics");
  await expect(page.getByText("3 tracks aren’t on this phone yet")).toBeVisible();

  await setConnected(page, true);

  await expect(page.getByText("Latest 3 tracks")).toBeVisible();
});
