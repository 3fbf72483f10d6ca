import { test } from "../support/fixtures";
import { advanceClock, navigateTo, setConnected } from "../support/phone";
import { createRider } from "../support/riders";
import { captureScreen } from "../support/screenshots";

test("subscription", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "beginner" }));
  const joinButton = page.getByRole("button", { name: /^Join for/ });
  await navigateTo(page, "Tabs");

  await page.evaluate(() => window.spindrift.subscription.store.setState({ isAvailable: false }));
  await navigateTo(page, "Subscription");
  await page.getByText(/The store isn’t available/).waitFor();
  await captureScreen(page, "subscription", "store-unavailable");

  await page.evaluate(() => window.spindrift.subscription.store.setState({ isAvailable: true }));
  await page.getByRole("button", { name: "Try again" }).click();
  await joinButton.waitFor();
  await captureScreen(page, "subscription", "default");
  await page
    .getByRole("radiogroup")
    .evaluate((offers) => offers.scrollIntoView({ block: "start" }));
  await captureScreen(page, "subscription", "benefits");
  await page.getByRole("button", { name: "Terms of Use" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "subscription", "terms");

  await navigateTo(page, "Tabs");
  await navigateTo(page, "Subscription");
  await joinButton.waitFor();
  await setConnected(page, false);
  await captureScreen(page, "subscription", "offline");
  await setConnected(page, true);

  for (const outcome of ["pending", "cancelled", "refused", "purchased"] as const) {
    await page.evaluate(
      (value) => window.spindrift.subscription.store.setState({ outcome: value }),
      outcome,
    );
    await joinButton.click();
    if (outcome === "purchased") await page.getByText(/^Renews on/).waitFor();
    await captureScreen(page, "subscription", outcome);
  }

  await page.evaluate(() => window.spindrift.subscription.cancelRenewal());
  await advanceClock(page, 400 * 86_400_000);
  await navigateTo(page, "Tabs");
  await navigateTo(page, "Subscription");
  await page.getByText(/Your membership ended on/).waitFor();
  await captureScreen(page, "subscription", "lapsed");
});

test("loading offers", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "beginner" }));
  await navigateTo(page, "Tabs");
  await page.evaluate(() => {
    window.spindrift.subscription.getOffers = () => new Promise(() => undefined);
  });
  await navigateTo(page, "Subscription");
  await page.getByRole("progressbar", { name: "Loading" }).last().waitFor();
  await captureScreen(page, "subscription", "loading");
});
