import { expect, test } from "./support/fixtures";
import { advanceClock, openTab } from "./support/phone";
import {
  createEmptyRider,
  endSession,
  fetchServerSessions,
  holdButton,
  logAttempt,
  simulateRide,
  startSession,
} from "./support/recording";

test("a session resumed after a crash uploads as one session with nothing missing", async ({
  openPhone,
}) => {
  const rider = await createEmptyRider();
  const page = await openPhone(rider);
  await page.waitForFunction(() => window.spindrift);
  await page.evaluate(() => window.spindrift.location.store.setState({ playbackRate: 0 }));
  await startSession(page);
  await simulateRide(page, 60);
  await logAttempt(page, "Bailed");

  await page.reload();
  await page.getByRole("button", { name: "Resume session" }).click();
  await expect(page.getByText("Bailed · ")).toBeVisible();
  await simulateRide(page, 40);
  await logAttempt(page, "Landed");
  await endSession(page);

  await expect
    .poll(() => fetchServerSessions(rider))
    .toMatchObject([{ pointCount: 100, attempts: [{ result: "bailed" }, { result: "landed" }] }]);
});

test("a session ended an hour after a crash ends at its last fix", async ({ openPhone }) => {
  const rider = await createEmptyRider();
  const page = await openPhone(rider);
  await startSession(page);
  await simulateRide(page, 60);
  await page.evaluate(() => window.spindrift.location.store.setState({ playbackRate: 0 }));
  await advanceClock(page, 3_600_000);

  await page.reload();
  await page.getByRole("button", { name: "End and review" }).click();

  await expect(page.getByRole("button", { name: "Save session" })).toBeVisible();
  await expect.poll(() => fetchServerSessions(rider)).toHaveLength(1);
  const [session] = await fetchServerSessions(rider);
  expect(session?.endedAt).toBe(session?.track.at(-1)?.t);
});

test("a running session is reachable from the Sessions tab", async ({ openPhone }) => {
  const page = await openPhone(await createEmptyRider());
  await startSession(page);
  await page.getByRole("button", { name: "Leave this screen and keep recording" }).click();
  await openTab(page, "Sessions");
  await page.getByRole("button", { name: "Back to session" }).click();
  await expect(page.getByRole("timer")).toBeVisible();
});

test("a swipe selects the next trick, except while the screen is locked", async ({ openPhone }) => {
  const rider = await createEmptyRider();
  await rider.api.PUT("/marks/{trickId}", {
    params: { path: { trickId: "kite-pop" } },
    body: { source: "manual", markedAt: Date.now() },
  });
  const page = await openPhone(rider);
  await startSession(page);
  async function swipeLeft(): Promise<void> {
    const box = (await page.getByTestId("trick-carousel").boundingBox())!;
    await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2);
    await page.mouse.down();
    await page.mouse.move(box.x + box.width / 2 - 130, box.y + box.height / 2, { steps: 20 });
    await page.mouse.up();
  }

  await page.getByRole("button", { name: "Lock the screen" }).click();
  await swipeLeft();
  await holdButton(page, "Hold to unlock");
  await expect(page.getByText("Up next · 1 of")).toBeVisible();

  await swipeLeft();
  await expect(page.getByText(/Up next · [23] of/)).toBeVisible();
});
