import { hasLocalData } from "./support/account";
import { expect, test } from "./support/fixtures";
import {
  completeOnboarding,
  FIRST_KITE_TRICK_IDS,
  pickSports,
  pressContinue,
  requestCode,
  selectTricks,
  signInByEmail,
} from "./support/onboarding";
import { openTab, setConnected } from "./support/phone";
import { createEmail, createRider, getMailedCode, type Rider } from "./support/riders";

async function countServerCards(rider: Rider): Promise<number | undefined> {
  return (await rider.api.GET("/bag")).data?.entries.length;
}

test("the right code signs in after a wrong one", async ({ openPhone }) => {
  const page = await openPhone();
  const email = createEmail();
  await requestCode(page, ` ${email.toUpperCase()} `);
  const code = await getMailedCode(email);
  await page.getByLabel("Sign-in code").fill(code === "000000" ? "111111" : "000000");
  await page.getByText("That code isn’t right").waitFor();

  await page.getByLabel("Sign-in code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByText("What do you ride?")).toBeVisible();
});

test("marks made offline reach the server on reconnecting", async ({ openPhone }) => {
  const rider = await createRider({ preset: "new" });
  const page = await openPhone(rider);
  await page.getByText("What do you ride?").waitFor();
  await setConnected(page, false);
  await completeOnboarding(page, FIRST_KITE_TRICK_IDS);
  expect(await countServerCards(rider)).toBe(0);

  await setConnected(page, true);

  await expect.poll(() => countServerCards(rider)).toBe(3);
});

test("a second phone skips onboarding and shows the same bag", async ({ openPhone }) => {
  const rider = await createRider({ preset: "new" });
  await completeOnboarding(await openPhone(rider), FIRST_KITE_TRICK_IDS);
  await expect.poll(() => countServerCards(rider)).toBe(3);
  await expect.poll(async () => (await rider.api.GET("/me")).data?.isOnboarded).toBe(true);

  const secondPhone = await openPhone();
  await signInByEmail(secondPhone, rider.email);
  await openTab(secondPhone, "Bag");

  await expect(secondPhone.getByTestId("bag-card")).toHaveCount(3);
});

test("a resumed step can go back to the earlier answers", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "new" }));
  await pickSports(page, ["Kiteboarding"]);
  await pressContinue(page);
  await selectTricks(page, FIRST_KITE_TRICK_IDS);
  // The draft is written after the screen has changed.
  await expect
    .poll(() => hasLocalData(page, `"trickIds":["${FIRST_KITE_TRICK_IDS[0]}"`))
    .toBe(true);

  await page.reload();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByLabel("Your name")).toHaveValue("Alex");
});

test("the home spot can be set by pin when location is denied", async ({ openPhone }) => {
  const rider = await createRider({ preset: "new" });
  const page = await openPhone(rider);
  await page.evaluate(() => window.spindrift.location.setAccess("denied"));
  await pickSports(page, ["Surfing"]);
  await pressContinue(page);
  await pressContinue(page);

  const map = (await page.getByTestId("map").boundingBox())!;
  await page.mouse.move(map.x + 60, map.y + 60);
  await page.mouse.down();
  await page.mouse.move(map.x + 120, map.y + 90, { steps: 4 });
  await page.mouse.up();
  await page.getByRole("button", { name: "Set home spot" }).click();

  await expect
    .poll(async () => (await rider.api.GET("/me")).data?.homeSpotId)
    .toEqual(expect.any(String));
});
