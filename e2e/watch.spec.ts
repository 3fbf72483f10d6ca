import { MINUTE_MS } from "@spindrift/domain";

import { expect, test } from "./support/fixtures";
import { navigateTo } from "./support/phone";
import type { Rider } from "./support/riders";
import { createMemberWithPlan, pairWatch, setWatchLink } from "./support/watch";

async function listServerChanges(rider: Rider) {
  const { data } = await rider.api.GET("/sync", { params: { query: { cursor: 0, limit: 500 } } });
  return data!.changes;
}

async function findWatchSession(rider: Rider) {
  const sessions = (await listServerChanges(rider)).flatMap((change) =>
    change.kind === "session" && change.data?.source === "watch" ? [change.data] : [],
  );
  return sessions.find((session) => session.startedAt > Date.now() - 30 * MINUTE_MS);
}

test("a session recorded while disconnected reaches the phone and the server", async ({
  openPhone,
}) => {
  const rider = await createMemberWithPlan(["kite-back-roll"]);
  const phone = await openPhone(rider);
  const watch = await pairWatch(phone);
  await setWatchLink(phone, { isInRange: false });
  await watch.page.evaluate((value) => window.spindriftWatch.clock.advance(value), -10 * MINUTE_MS);

  await watch.holdKey();
  await watch.waitForLiveScreen();
  await watch.simulateRide(100);
  await watch.doubleClickKey();
  await watch.simulateRide(150);
  await watch.clickKey();
  await watch.waitForText("New card");
  await watch.endSession();
  await watch.clickKey();
  await watch.waitForText("1 session will sync when your phone is near.");
  await watch.page.reload();
  await setWatchLink(phone, { isInRange: true });

  await phone.getByRole("button", { name: "Add to bag" }).click();
  await expect.poll(() => findWatchSession(rider)).toBeDefined();
  const session = (await findWatchSession(rider))!;
  expect(session.distanceM).toBeGreaterThan(1_500);
  expect(session.avgHr).toBeGreaterThan(120);

  const track = await rider.api.GET("/sessions/{id}/track", {
    params: { path: { id: session.id } },
  });
  const fixes = track.data!.points.filter(({ lat, hr }) => lat !== null && hr !== null);
  expect(fixes.length).toBeGreaterThanOrEqual(250);
  const attempts = (await listServerChanges(rider)).flatMap((change) =>
    change.kind === "attempt" && change.data?.sessionId === session.id ? [change.data] : [],
  );
  expect(attempts.sort((a, b) => a.at - b.at)).toMatchObject([
    { result: "bailed", lat: expect.any(Number) },
    { result: "landed", lat: expect.any(Number) },
  ]);
  const bag = await rider.api.GET("/bag");
  expect(bag.data!.entries).toContainEqual(
    expect.objectContaining({ trickId: "kite-back-roll", landCount: 1, source: "session" }),
  );

  await navigateTo(phone, "SessionReview", { sessionId: session.id });
  await expect(phone.getByTestId("map-pin")).toHaveCount(2);
  await expect(phone.getByText(String(session.avgHr), { exact: true }).last()).toBeVisible();
});

test("a ride works with the crown alone, and ignores accidental touches", async ({ openPhone }) => {
  const watch = await pairWatch(await openPhone(await createMemberWithPlan(["kite-back-roll"])));
  await watch.face.getByRole("button").click();
  await watch.waitForLiveScreen();

  await watch.face.click();
  await watch.face.click({ delay: 900 });
  await watch.page.keyboard.press("ArrowUp");
  await watch.face.click({ delay: 900 });

  await watch.waitForText("1 of 1 today");
});

test("the phone starts a session on the watch", async ({ openPhone }) => {
  const phone = await openPhone(await createMemberWithPlan(["kite-back-roll"]));
  const watch = await pairWatch(phone);

  await navigateTo(phone, "StartSession");
  await phone.getByRole("button", { name: "Record on watch" }).click();

  await watch.waitForLiveScreen();
  await watch.waitForText("Back roll");
});
