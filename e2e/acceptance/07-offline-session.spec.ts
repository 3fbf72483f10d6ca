import { expect, test } from "../support/fixtures";
import { openTab, setConnected } from "../support/phone";
import {
  createEmptyRider,
  endSession,
  fetchServerSessions,
  logAttempt,
  pickTrick,
  simulateRide,
  startSession,
} from "../support/recording";

test("a session recorded in airplane mode reaches the history and then the server", async ({
  openPhone,
}) => {
  const rider = await createEmptyRider();
  const page = await openPhone(rider);
  await openTab(page, "Sessions");
  await setConnected(page, false);

  await startSession(page);
  await simulateRide(page, 120);
  await pickTrick(page, "Back roll");
  await logAttempt(page, "Landed");
  await endSession(page);
  await page.getByRole("button", { name: "Save session" }).click();
  await openTab(page, "Sessions");
  await expect(page.getByRole("button", { name: /Kite.*Waiting to sync/ })).toBeVisible();
  expect(await fetchServerSessions(rider)).toEqual([]);

  await setConnected(page, true);
  await expect(page.getByRole("button", { name: /Kite.*Synced/ })).toBeVisible();

  const sessions = await fetchServerSessions(rider);
  expect(sessions).toMatchObject([
    {
      sport: "kite",
      source: "phone",
      state: "reviewed",
      attempts: [{ trickId: "kite-back-roll", result: "landed", lat: expect.any(Number) }],
    },
  ]);
  expect(sessions[0]?.track.length).toBeGreaterThanOrEqual(120);
  expect(sessions[0]?.distanceM).toBeGreaterThan(800);
});
