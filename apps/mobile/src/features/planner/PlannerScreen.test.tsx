import { findTrick, getSportTricks, getTrick } from "@spindrift/catalog";
import { findGoalPath } from "@spindrift/domain";
import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  buildAttempt,
  buildMark,
  buildPaidProfile,
  buildPlan,
  buildSession,
} from "../../../test/builders";
import { createErrorResponse } from "../../../test/fakeApi";
import { createForecastPhone, serveForecast } from "../../../test/forecast";
import { pressButton } from "../../../test/interactions";
import { renderApp } from "../../../test/renderApp";
import { listPlans, updatePlan } from "../../repositories/plans";

const GROM_MARKS = getSportTricks("kite")
  .filter((trick) => trick.band === "grom" && !trick.earlyAccess)
  .map((trick) => buildMark(trick.id));
const THREE_PLANS = ["One", "Two", "Three"].map((name) => buildPlan({ name }));

const listHandles = () => screen.getAllByRole("button", { name: /^Reorder / });
const listTrickLabels = () => listHandles().map((handle) => handle.props["aria-label"]);

async function openPlanner(phone, params) {
  const app = await renderApp(phone);
  await app.navigate("Planner", params);
  await screen.findByLabelText("Plan name");
  return app;
}

async function savePlan(app) {
  await pressButton("Save plan");
  await screen.findByRole("button", { name: "Send to watch" });
  return listPlans(app.database);
}

describe("a new plan", () => {
  it("is saved with a default name as today's plan", async () => {
    const app = await openPlanner(createForecastPhone({ marks: GROM_MARKS }));

    const [plan] = await savePlan(app);

    expect(plan).toMatchObject({
      name: expect.stringMatching(/^Kite, /),
      plannedAt: plan.createdAt,
    });
    expect(plan.trickIds).toHaveLength(8);
  });

  it("says why a bailed trick was chosen", async () => {
    const path = findGoalPath(getTrick("kite-back-roll"), new Set(), findTrick);
    const session = buildSession({ startedAt: Date.parse("2026-06-10T12:00:00Z") });
    const phone = createForecastPhone({
      marks: path.slice(0, -1).map((trick) => buildMark(trick.id)),
      sessions: [session],
      attempts: [buildAttempt(session, { trickId: "kite-back-roll", result: "bailed" })],
    });

    await openPlanner(phone);

    expect(screen.getByText(/You bailed it last time/)).toBeOnTheScreen();
  });

  it("says that unknown conditions were not checked", async () => {
    await openPlanner({ marks: GROM_MARKS });

    expect(screen.getByText(/^Conditions are unknown/)).toBeOnTheScreen();
  });

  it("says why it was filled up on a calm day", async () => {
    const phone = createForecastPhone({ marks: GROM_MARKS });
    serveForecast(phone, { windKt: 2, gustKt: 3 });

    await openPlanner(phone);

    expect(screen.getByText(/^Fewer than three of your next tricks fit/)).toBeOnTheScreen();
  });

  it("drops the fill-up notice once the rider edits the list", async () => {
    const phone = createForecastPhone({ marks: GROM_MARKS });
    serveForecast(phone, { windKt: 2, gustKt: 3 });
    await openPlanner(phone);

    await userEvent.press(screen.getAllByRole("button", { name: /^Remove / })[0]);

    expect(screen.queryByText(/^Fewer than three/)).toBeNull();
  });

  it("gets other tricks on New picks", async () => {
    await openPlanner(createForecastPhone({ marks: GROM_MARKS }));
    const firstLabels = listTrickLabels();

    await pressButton("New picks");

    expect(listTrickLabels()).not.toEqual(firstLabels);
  });
});

describe("a saved plan", () => {
  const plan = buildPlan();
  const openSavedPlan = () => openPlanner({ plans: [plan] }, { planId: plan.id });

  it("is reordered by an accessibility action", async () => {
    const app = await openSavedPlan();

    fireEvent(listHandles()[0], "accessibilityAction", { nativeEvent: { actionName: "moveDown" } });

    const [{ trickIds }] = await savePlan(app);
    expect(trickIds).toEqual(["kite-sent-jump", "kite-pop", "kite-back-roll"]);
  });

  it("has a trick replaced", async () => {
    const app = await openSavedPlan();

    await pressButton("Remove Back roll");
    await pressButton("Add a trick");
    await userEvent.paste(screen.getByLabelText("Search tricks"), "double back roll");
    await userEvent.press(await screen.findByText("Double back roll"));

    const [{ trickIds }] = await savePlan(app);
    expect(trickIds).toEqual(["kite-pop", "kite-sent-jump", "kite-double-back-roll"]);
  });

  it("follows a change from elsewhere while it is open", async () => {
    const app = await openSavedPlan();

    await act(() => updatePlan(app.database, plan.id, { trickIds: ["kite-pop"] }));

    expect(await screen.findByRole("heading", { name: "1 trick" })).toBeOnTheScreen();
  });

  it("keeps unsaved edits when it changes elsewhere", async () => {
    const app = await openSavedPlan();
    fireEvent.changeText(screen.getByLabelText("Plan name"), "Typed here");

    await act(() => updatePlan(app.database, plan.id, { name: "Renamed elsewhere" }));

    expect(await savePlan(app)).toMatchObject([{ name: "Typed here" }]);
  });

  it("is renamed at the free limit", async () => {
    const app = await openPlanner({ plans: THREE_PLANS }, { planId: THREE_PLANS[0].id });

    fireEvent.changeText(screen.getByLabelText("Plan name"), "  Big  air ");

    expect((await savePlan(app)).map(({ name }) => name)).toContain("Big air");
  });

  it("becomes today's plan", async () => {
    const app = await renderApp(createForecastPhone({ plans: [plan] }));
    await app.navigate("SavedPlans");

    await pressButton("Ride it today: Rolls");

    expect(await screen.findByText("Today")).toBeOnTheScreen();
  });

  it("opens in the planner from the list", async () => {
    const app = await renderApp({ plans: [plan] });
    await app.navigate("SavedPlans");

    await pressButton("Edit Rolls");

    expect(await screen.findByLabelText("Plan name")).toHaveDisplayValue("Rolls");
  });

  it("is deleted after a confirmation", async () => {
    const app = await renderApp({ plans: [plan] });
    await app.navigate("SavedPlans");

    await pressButton("Delete Rolls");
    await pressButton("Delete");

    expect(await screen.findByText("Ride with a plan")).toBeOnTheScreen();
  });
});

describe("the free limit", () => {
  it("blocks a fourth plan with the upgrade prompt", async () => {
    const app = await openPlanner({ plans: THREE_PLANS });

    await pressButton("Save plan");

    expect(await screen.findByText(/^Free riders keep 3 saved plans/)).toBeOnTheScreen();
    expect(await listPlans(app.database)).toHaveLength(3);
  });

  it("does not apply to a member", async () => {
    const app = await openPlanner({ profile: buildPaidProfile(), plans: THREE_PLANS });

    expect(await savePlan(app)).toHaveLength(4);
  });

  it("keeps a refused plan as a draft that can be saved again", async () => {
    const app = await openPlanner({});
    app.api.handle("PUT /plans/{id}", () => createErrorResponse(403, "free_limit_reached"));
    await savePlan(app);
    await screen.findByText(/^Only on this phone/);
    app.api.handle("PUT /plans/{id}", () => undefined);

    await pressButton("Save");

    await waitFor(() => expect(app.api.listRequests("PUT /plans/{id}")).toHaveLength(2));
    await waitFor(() => expect(screen.queryByText(/^Only on this phone/)).toBeNull());
  });
});
