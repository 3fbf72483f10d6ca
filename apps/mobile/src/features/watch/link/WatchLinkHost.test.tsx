import { describe, expect, it, jest } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";

import {
  buildMark,
  buildPaidProfile,
  buildPlan,
  buildProfile,
  buildSpot,
} from "../../../../test/builders";
import { createErrorResponse } from "../../../../test/fakeApi";
import { START_TIME } from "../../../../test/phone";
import { launchApp } from "../../../../test/renderApp";
import { renderAppWithWatch } from "../../../../test/watch";
import { getBag } from "../../../repositories/bag";
import { listPlans, updatePlan } from "../../../repositories/plans";
import { findSession } from "../../../repositories/sessions";
import { useRevealQueue } from "../../bag/reveal/revealQueue";
import { requestPlanDelivery } from "../plans/planRepository";

async function recordAndSync(watch) {
  const session = await act(async () => watch.recordSession());
  await waitFor(() => expect(watch.listSessions()).toEqual([]));
  return session;
}

describe("to the watch", () => {
  it("sends the entitlement, units, bag and the tricks of the rider's sports", async () => {
    const profile = buildPaidProfile({ units: "imperial" });
    const { watch } = await renderAppWithWatch({ profile, marks: [buildMark("kite-pop")] });

    expect(watch.library.getRider()).toMatchObject({
      paidUntil: profile.paidUntil,
      units: "imperial",
      bag: [{ trickId: "kite-pop" }],
    });
    const sports = new Set(watch.library.getCatalog().tricks.map(({ sport }) => sport));
    expect([...sports]).toEqual(["kite"]);
  });

  it("puts today's plan before a plan that the rider sends", async () => {
    const plans = [
      buildPlan({ name: "Sent" }),
      buildPlan({ name: "Today", plannedAt: START_TIME }),
    ];
    const { app, watch } = await renderAppWithWatch({ plans: [...plans, buildPlan()] });

    await act(() => requestPlanDelivery(app.database, plans[0].id));

    await waitFor(() =>
      expect(watch.library.getRider().plans.map(({ name }) => name)).toEqual(["Today", "Sent"]),
    );
  });

  it("sets sentToWatchAt only on delivery", async () => {
    const plan = buildPlan();
    const { app, setInRange } = await renderAppWithWatch({ plans: [plan] });
    const getSentAt = async () => (await listPlans(app.database))[0].sentToWatchAt;

    await act(async () => setInRange(false));
    await act(() => requestPlanDelivery(app.database, plan.id));
    expect(await getSentAt()).toBeNull();

    await act(async () => setInRange(true));
    await waitFor(async () => expect(await getSentAt()).not.toBeNull());
  });

  it("sends an edited plan again", async () => {
    const plan = buildPlan({ plannedAt: START_TIME });
    const { app, watch } = await renderAppWithWatch({ plans: [plan] });

    await act(() => updatePlan(app.database, plan.id, { trickIds: ["kite-pop"] }));

    await waitFor(() => expect(watch.library.getRider().plans[0].trickIds).toEqual(["kite-pop"]));
  });
});

describe("from the watch", () => {
  it("stores a session at its spot", async () => {
    const spot = buildSpot();
    const { app, watch } = await renderAppWithWatch({ spots: [spot] });

    const { id } = await recordAndSync(watch);

    expect(await findSession(app.database, id)).toMatchObject({ source: "watch", spotId: spot.id });
  });

  it("reveals the card of a received session", async () => {
    const { watch } = await renderAppWithWatch();

    await recordAndSync(watch);

    expect(await screen.findByRole("button", { name: "Add to bag" })).toBeOnTheScreen();
  });

  it("counts a session once when the watch offers it again", async () => {
    const { app, watch } = await renderAppWithWatch();
    const session = await recordAndSync(watch);

    await act(async () => watch.controller.data.sessions.save(session));
    await waitFor(() => expect(watch.listSessions()).toEqual([]));

    expect((await getBag(app.database)).get("kite-back-roll").landCount).toBe(1);
  });

  it("reveals no card when the account closes while the session is being stored", async () => {
    const { app, watch } = await renderAppWithWatch();
    let finishWrite = (_awards) => {};
    const write = jest.spyOn(app.database, "write").mockReturnValue(
      new Promise((resolve) => {
        finishWrite = resolve;
      }),
    );
    await act(async () => watch.recordSession());
    await waitFor(() => expect(write).toHaveBeenCalled());

    screen.unmount();
    await act(async () => finishWrite([{ trickId: "kite-back-roll", kind: "card" }]));

    expect(useRevealQueue.getState().batches).toEqual([]);
  });

  it("syncs a session after a lapse", async () => {
    const { app, watch } = await renderAppWithWatch({ profile: buildProfile() });

    const { id } = await recordAndSync(watch);

    expect(await findSession(app.database, id)).not.toBeNull();
  });

  it("leaves a session on the watch when the phone cannot store it", async () => {
    const { app, watch } = await renderAppWithWatch();
    await app.navigate("WatchPairing");
    jest.spyOn(app.database, "write").mockRejectedValue(new Error("The disk is full."));

    await act(async () => watch.recordSession());

    expect(await screen.findByText(/still on your watch/)).toBeOnTheScreen();
    expect(watch.listSessions()).toHaveLength(1);
  });
});

it("erases the watch at its next contact after the account is deleted, while signed out", async () => {
  const { app, watch, setInRange } = await renderAppWithWatch();
  await act(async () => setInRange(false));
  watch.recordSession();
  screen.unmount();
  app.api.handle("GET /sync", () => createErrorResponse(401, "account_deleted"));
  launchApp(app);
  await waitFor(async () => expect(await app.services.credentials.load()).toBeNull());
  screen.unmount();

  launchApp(app.restart());

  await waitFor(() => expect(watch.library.pairing.getState()).toBeNull());
  expect(watch.listSessions()).toEqual([]);
  expect(watch.library.getRider()).toBeNull();
});
