import { HOUR_MS } from "@spindrift/domain";
import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { buildPlan, buildProfile } from "../../../test/builders";
import { createErrorResponse } from "../../../test/fakeApi";
import { createForecastPhone, HOME_SPOT, serveForecast } from "../../../test/forecast";
import { pressButton } from "../../../test/interactions";
import { START_TIME } from "../../../test/phone";
import { renderApp } from "../../../test/renderApp";

const findVerdict = (name) => screen.findByRole("heading", { name });

/** Returns a restarted phone whose stored snapshot is `elapsedMs` old. */
async function restartAfter(elapsedMs) {
  const phone = createForecastPhone();
  await renderApp(phone);
  await findVerdict("Go");
  screen.unmount();

  const restartedPhone = phone.restart();
  restartedPhone.controls.clock.setTime(phone.services.clock.getTime() + elapsedMs);
  return restartedPhone;
}

async function relaunchOffline(elapsedMs) {
  const phone = await restartAfter(elapsedMs);
  phone.controls.network.setConnected(false);
  await renderApp(phone);
}

describe("HomeScreen", () => {
  it("names the best sport, its Go window and the other sports", async () => {
    const phone = createForecastPhone({
      profile: buildProfile({ sports: ["surf", "kite", "wing", "wake"] }),
    });
    serveForecast(phone, { waveM: 0.4 });

    await renderApp(phone);

    expect(await screen.findByText("Kite is on until 22:00.")).toBeOnTheScreen();
    expect(screen.getByText("Wing and wake are on too. Surf is marginal.")).toBeOnTheScreen();
  });

  it("names the next window after dark", async () => {
    const phone = createForecastPhone();
    phone.controls.clock.advance(11 * HOUR_MS);

    await renderApp(phone);

    expect(await screen.findByText("Kite is on, but it’s dark.")).toBeOnTheScreen();
    expect(screen.getByText("Next kite window tomorrow 07:00–\u206022:00.")).toBeOnTheScreen();
  });

  it("names the day on which a window ends under the midnight sun", async () => {
    await renderApp(createForecastPhone({ spots: [{ ...HOME_SPOT, lat: 70, lon: 19 }] }));

    expect(await screen.findByText("Kite is on until Wed 12:00.")).toBeOnTheScreen();
  });

  it("says that the tide is not available", async () => {
    await renderApp(createForecastPhone());

    expect(await screen.findByLabelText("Tide Not available")).toBeOnTheScreen();
  });

  it("shows swell in feet and wind in knots for imperial units", async () => {
    await renderApp(createForecastPhone({ profile: buildProfile({ units: "imperial" }) }));

    expect(await screen.findByLabelText("Swell 2.6 ft · 8 s")).toBeOnTheScreen();
    expect(screen.getByLabelText("Wind · W 18 kt · gusts 22")).toBeOnTheScreen();
  });

  it("shows the stored verdict with its age offline", async () => {
    await relaunchOffline(2 * HOUR_MS);

    expect(await screen.findByText("Updated 2 h ago")).toBeOnTheScreen();
    expect(await findVerdict("Go")).toBeOnTheScreen();
  });

  it("shows Unknown offline once the snapshot is more than 6 hours old", async () => {
    await relaunchOffline(7 * HOUR_MS);

    expect(await screen.findByText("Updated 7 h ago")).toBeOnTheScreen();
    expect(await findVerdict("Unknown")).toBeOnTheScreen();
  });

  it("says that it is updating while a stale snapshot is being replaced", async () => {
    const phone = await restartAfter(7 * HOUR_MS);
    phone.api.handle("POST /conditions", () => new Promise(() => undefined));

    await renderApp(phone);

    expect(await screen.findByText("Getting the latest forecast…")).toBeOnTheScreen();
  });

  it("does not say that it is updating offline", async () => {
    const phone = await restartAfter(7 * HOUR_MS);
    phone.api.handle("POST /conditions", () => new Promise(() => undefined));
    await renderApp(phone);
    await screen.findByText("Getting the latest forecast…");

    await act(async () => phone.controls.network.setConnected(false));

    expect(screen.queryByText("Getting the latest forecast…")).toBeNull();
  });

  it("does not wait for a first forecast offline", async () => {
    const phone = createForecastPhone();
    phone.api.handle("POST /conditions", () => new Promise(() => undefined));
    await renderApp(phone);

    await act(async () => phone.controls.network.setConnected(false));

    expect(await findVerdict("Unknown")).toBeOnTheScreen();
  });

  it("recovers from an unavailable forecast on Try again", async () => {
    const phone = createForecastPhone();
    phone.api.handle("POST /conditions", () => createErrorResponse(503, "unavailable"));
    await renderApp(phone);
    await findVerdict("Unknown");
    serveForecast(phone);

    await pressButton("Try again");

    expect(await findVerdict("Go")).toBeOnTheScreen();
  });

  it("loads a new forecast on pull to refresh", async () => {
    const app = await renderApp(createForecastPhone());
    await findVerdict("Go");
    serveForecast(app, { windKt: 5, gustKt: 6 });

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await findVerdict("No go")).toBeOnTheScreen();
  });

  it("shows the tricks of today's plan instead of Up next", async () => {
    await renderApp(createForecastPhone({ plans: [buildPlan({ plannedAt: START_TIME })] }));

    expect(await screen.findByText("Today’s plan")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Back roll/ })).toBeOnTheScreen();
  });

  it("offers to add a spot when there is none", async () => {
    const app = await renderApp();

    await pressButton("Add a spot");

    expect(app.navigation.getCurrentRoute().name).toBe("SpotEditor");
  });
});
