import {
  confirmDeletion,
  hasLocalData,
  openDeletionDialog,
  signOut,
  waitForDeletionNotice,
} from "./support/account";
import { apiUrl } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { signInByEmail } from "./support/onboarding";
import { navigateTo, openTab, setConnected } from "./support/phone";
import { endSession, fetchServerSessions, simulateRide, startSession } from "./support/recording";
import { createRider } from "./support/riders";
import { uploadRide, waitForSharedItem } from "./support/sessions";

test("a phone that lost the reply to its deletion ends with no local data", async ({
  openPhone,
}) => {
  const rider = await createRider({ preset: "beginner" });
  const page = await openPhone(rider);
  await page.route(`${apiUrl}/me`, async (route) => {
    if (route.request().method() !== "DELETE") return route.continue();
    await route.fetch();
    await route.abort();
  });
  await openDeletionDialog(page);

  await confirmDeletion(page);

  await waitForDeletionNotice(page);
  expect(await hasLocalData(page, rider.profile.id)).toBe(false);
});

test("a session queued on a second phone does not return in a new account", async ({
  openPhone,
}) => {
  const rider = await createRider({ preset: "beginner" });
  const page = await openPhone(rider);
  await openTab(page, "Home");
  await setConnected(page, false);
  await startSession(page);
  await simulateRide(page, 60);
  await endSession(page);
  await rider.api.DELETE("/me");
  const newRider = await createRider({ preset: "new", email: rider.email });
  await newRider.api.PUT("/me", { body: { sports: ["kite"], isOnboarded: true } });

  await setConnected(page, true);

  await waitForDeletionNotice(page);
  expect(await hasLocalData(page, rider.profile.id)).toBe(false);
  await signInByEmail(page, rider.email);
  await openTab(page, "Sessions");
  await expect(page.getByText("Your first session starts here")).toBeVisible();
  expect(await fetchServerSessions(newRider)).toEqual([]);
});

test("a phone that signed out with unsent data erases it after a deletion elsewhere", async ({
  openPhone,
}) => {
  const rider = await createRider({ preset: "beginner" });
  const otherDevice = await createRider({ preset: "beginner", email: rider.email });
  const page = await openPhone(rider);
  await navigateTo(page, "Settings");
  await setConnected(page, false);
  await page.getByRole("tab", { name: "Imperial" }).click();
  await signOut(page);
  await setConnected(page, true);
  await expect.poll(async () => (await rider.api.GET("/me")).error?.code).toBe("unauthorized");
  expect(await hasLocalData(page, `rider-${rider.profile.id}.db`)).toBe(true);

  await otherDevice.api.DELETE("/me");
  await page.reload();

  await expect.poll(() => hasLocalData(page, rider.profile.id)).toBe(false);
});

test("signing out revokes the token and leaves no synced data", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const page = await openPhone(rider);

  await signOut(page);

  await expect.poll(() => hasLocalData(page, rider.profile.id)).toBe(false);
  await expect.poll(async () => (await rider.api.GET("/me")).error?.code).toBe("unauthorized");
});

test("the export holds the rider's tracks", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const sessionId = await uploadRide(rider);
  const page = await openPhone(rider);
  await navigateTo(page, "Settings");

  await page.getByRole("button", { name: /Export my data/ }).click();

  const item = await waitForSharedItem(page);
  const { tracks } = JSON.parse(item.kind === "textFile" ? item.content : "{}");
  expect(tracks.map((track: { sessionId: string }) => track.sessionId)).toContain(sessionId);
});

for (const provider of ["Apple", "Google"]) {
  test(`${provider} opens the account of a verified email`, async ({ openPhone }) => {
    const { email } = await createRider({ preset: "beginner" });
    const page = await openPhone();
    const button = page.getByRole("button", { name: `Continue with ${provider}` });
    await button.waitFor();
    await page.evaluate((state) => window.spindrift.identity.store.setState(state), { email });

    await button.click();

    await navigateTo(page, "Settings");
    await expect(page.getByText(email)).toBeVisible();
  });
}
