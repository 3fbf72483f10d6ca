import { test } from "../support/fixtures";
import {
  FIRST_KITE_TRICK_IDS,
  pickSports,
  pressContinue,
  selectTricks,
} from "../support/onboarding";
import { setConnected } from "../support/phone";
import { createRider } from "../support/riders";
import { captureScreen } from "../support/screenshots";

test("every step", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "new" }));
  await pressContinue(page);
  await captureScreen(page, "onboarding", "sports-missing");
  await pickSports(page, ["Kiteboarding", "Surfing"]);
  await captureScreen(page, "onboarding", "sports");

  await pressContinue(page);
  await selectTricks(page, FIRST_KITE_TRICK_IDS);
  await captureScreen(page, "onboarding", "tricks");
  await page.getByRole("searchbox").fill("zzzz");
  await captureScreen(page, "onboarding", "no-match");
  await page.getByRole("searchbox").fill("back roll");
  await selectTricks(page, ["kite-back-roll"]);
  await captureScreen(page, "onboarding", "prerequisite-offer");
  await page.getByRole("button", { name: "Tick them too" }).click();
  await page.getByRole("button", { name: "Next: Surf" }).click();
  await pressContinue(page);

  await captureScreen(page, "onboarding", "home-spot-unset");
  await page.evaluate(() => window.spindrift.location.setAccess("denied"));
  await page.getByRole("button", { name: "Use my location" }).click();
  await captureScreen(page, "onboarding", "location-denied");
  await page.evaluate(() => window.spindrift.location.setAccess("always"));
  await page.getByRole("button", { name: "Use my location" }).click();
  await page.getByLabel("Spot name").fill("Los Lances");
  await captureScreen(page, "onboarding", "home-spot");
  await setConnected(page, false);
  await captureScreen(page, "onboarding", "offline");

  await page.getByRole("button", { name: "Set home spot" }).click();
  await page.getByRole("button", { name: "Add to bag" }).waitFor();
  await captureScreen(page, "onboarding", "cards");
});
