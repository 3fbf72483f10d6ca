import { offsetPosition } from "@spindrift/domain";
import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildProfile, buildSpot } from "../../../test/builders";
import { createForecastPhone, HOME_SPOT, serveForecast } from "../../../test/forecast";
import { pressButton } from "../../../test/interactions";
import { renderApp } from "../../../test/renderApp";

const getPositionAtKm = (km) => offsetPosition(HOME_SPOT, 0, km * 1000);
const findSpotButton = (name) =>
  screen.findByRole("button", { name: new RegExp(`^Spot: ${name}`) });
const getChart = (title) => screen.getByRole("slider", { name: `${title}, next 48 hours` });

async function openConditions(phone = createForecastPhone()) {
  const app = await renderApp(phone);
  await app.navigate("Conditions");
  await screen.findByText("Next 3 hours");
  return app;
}

function advanceScrubber(hourCount) {
  for (let index = 0; index < hourCount; index++)
    fireEvent(getChart("Wind"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
}

describe("ConditionsScreen", () => {
  it.each([
    [{ windKt: 18, gustKt: 30 }, "18 kt is inside 15–25, but it gusts to 30"],
    [{ windKt: 14.7, gustKt: 17 }, "14 kt, gusts 17, just under 15–25"],
    [{ windKt: 25.2, gustKt: 28 }, "26 kt, gusts 28, just over 15–25"],
  ])("gives the reason for %j", async (hour, expected) => {
    const phone = createForecastPhone();
    serveForecast(phone, hour);

    await openConditions(phone);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("moves every chart with one scrubber", async () => {
    await openConditions();

    advanceScrubber(2);

    expect(getChart("Swell")).toHaveAccessibilityValue({ text: /^14:00 · 0.8/ });
  });

  it("labels hours in the spot's time zone and says so", async () => {
    const phone = createForecastPhone();
    serveForecast(phone, {}, "Pacific/Marquesas");
    await openConditions(phone);

    advanceScrubber(1);

    expect(getChart("Wind")).toHaveAccessibilityValue({ text: /^01:30 · 18 kt/ });
    expect(screen.getByText(/^Times are local to the spot, where it’s 00:4/)).toBeOnTheScreen();
  });

  it("skips the hour that a daylight-saving change removes", async () => {
    const phone = createForecastPhone();
    phone.controls.clock.setTime(Date.parse("2026-03-29T01:10:00+01:00"));
    await openConditions(phone);

    advanceScrubber(1);

    expect(getChart("Wind")).toHaveAccessibilityValue({ text: /^03:00/ });
  });

  it("shows the forecast when the phone does not know the spot's time zone", async () => {
    const phone = createForecastPhone();
    serveForecast(phone, {}, "Mars/Olympus");

    await openConditions(phone);

    expect(screen.getByText("18 kt, gusts 22, inside 15–25")).toBeOnTheScreen();
  });

  it("judges a picked spot by its own range", async () => {
    const sportRanges = [{ sport: "kite", minKt: 28, maxKt: 40, goodDirs: [] }];
    const spot = buildSpot({ ...getPositionAtKm(20), name: "Balneario", sportRanges });
    await openConditions(createForecastPhone({ spots: [HOME_SPOT, spot] }));

    await userEvent.press(await findSpotButton("Los Lances"));
    await userEvent.press(screen.getByRole("radio", { name: "Balneario" }));

    expect(await screen.findByText("18 kt, gusts 22, well under 28–40")).toBeOnTheScreen();
  });
});

describe("travel mode", () => {
  async function openAtKm(km, { access = "whileUsing", spots = [HOME_SPOT] } = {}) {
    const phone = createForecastPhone({ profile: buildProfile({ travelMode: true }), spots });
    phone.controls.location.setAccess(access);
    phone.controls.location.setPosition(getPositionAtKm(km));
    return openConditions(phone);
  }

  it("stays on the home spot within 50 km", async () => {
    await openAtKm(45);

    expect(await screen.findByText(/^You’re within 50.km of your home spot/)).toBeOnTheScreen();
  });

  it("uses a saved spot near the rider", async () => {
    const spot = buildSpot({ ...getPositionAtKm(205), name: "Far beach" });

    await openAtKm(200, { spots: [HOME_SPOT, spot] });

    expect(await findSpotButton("Far beach")).toBeOnTheScreen();
  });

  it("requests a new, rounded position only after more than 10 km", async () => {
    const app = await openAtKm(200);
    await findSpotButton("Your location");

    for (const km of [209, 211]) {
      await act(async () => app.controls.location.setPosition(getPositionAtKm(km)));
    }

    const getLatitudes = () => app.api.listRequests("POST /conditions").map(({ body }) => body.lat);
    await waitFor(() => expect(getLatitudes().slice(-2)).toEqual([37.82, 37.92]));
  });

  it("offers to save an unsaved position", async () => {
    const app = await openAtKm(200);

    await pressButton("Save this spot");

    expect(app.navigation.getCurrentRoute()).toMatchObject({
      name: "SpotEditor",
      params: getPositionAtKm(200),
    });
  });

  it("stays on the home spot and says why when location is denied", async () => {
    await openAtKm(200, { access: "denied" });

    expect(await screen.findByText(/^Location is off for Spindrift/)).toBeOnTheScreen();
    expect(await findSpotButton("Los Lances")).toBeOnTheScreen();
  });

  it("returns to the home spot when it is switched off", async () => {
    await openAtKm(200);
    await findSpotButton("Your location");

    fireEvent(screen.getByRole("switch", { name: "Travel mode" }), "valueChange", false);

    expect(await findSpotButton("Los Lances")).toBeOnTheScreen();
  });
});
