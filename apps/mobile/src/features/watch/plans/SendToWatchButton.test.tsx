import { expect, it } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";

import { buildPaidProfile, buildPlan } from "../../../../test/builders";
import { pressButton } from "../../../../test/interactions";
import { renderApp } from "../../../../test/renderApp";
import { renderAppWithWatch } from "../../../../test/watch";

const plan = buildPlan();

async function sendPlan(app) {
  await app.navigate("Planner", { planId: plan.id });
  await pressButton("Send to watch");
}

it("shows the plan as waiting until the watch is in range", async () => {
  const { app, setInRange } = await renderAppWithWatch({ plans: [plan] });
  await act(async () => setInRange(false));

  await sendPlan(app);
  expect(await screen.findByRole("button", { name: "Waiting for watch" })).toBeOnTheScreen();

  await act(async () => setInRange(true));
  expect(await screen.findByRole("button", { name: "On your watch" })).toBeOnTheScreen();
});

it("leads a member without a watch to pairing", async () => {
  await sendPlan(await renderApp({ profile: buildPaidProfile(), plans: [plan] }));

  expect(await screen.findByRole("button", { name: "Find my watch" })).toBeOnTheScreen();
});

it("offers a free rider the upgrade", async () => {
  await sendPlan(await renderApp({ plans: [plan] }));

  expect(await screen.findByRole("button", { name: "Not now" })).toBeOnTheScreen();
});
