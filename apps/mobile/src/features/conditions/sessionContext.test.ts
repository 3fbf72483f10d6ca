import { offsetPosition } from "@spindrift/domain";
import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildSpot } from "../../../test/builders";
import { createErrorResponse } from "../../../test/fakeApi";
import { createForecastPhone, HOME_SPOT, serveForecast } from "../../../test/forecast";
import { renderApp } from "../../../test/renderApp";
import { findRecordingSession } from "../../repositories/recording";
import { findSessionContext } from "./sessionContext";
import { listSnapshots, saveSnapshot } from "./snapshotRepository";

const getPositionAtKm = (km) => offsetPosition(HOME_SPOT, 0, km * 1000);
const OTHER_SPOT = buildSpot({ ...getPositionAtKm(30), name: "Other beach" });

async function loadHomeForecast() {
  const app = await renderApp(createForecastPhone({ spots: [HOME_SPOT, OTHER_SPOT] }));
  await screen.findByRole("heading", { name: "Go" });
  return { ...app, at: app.services.clock.getTime() };
}

describe("findSessionContext", () => {
  it.each([
    ["no position", null, HOME_SPOT.id, 18],
    ["a position near the home spot", getPositionAtKm(2), HOME_SPOT.id, 18],
    ["a spot without a snapshot", getPositionAtKm(29), OTHER_SPOT.id, undefined],
    ["a position far from every spot", getPositionAtKm(100), null, undefined],
  ])("handles %s", async (_, position, spotId, windKt) => {
    const { database, at } = await loadHomeForecast();

    const context = await findSessionContext(database, { position, at });

    expect([context.spotId, context.conditions?.windKt]).toEqual([spotId, windKt]);
  });

  it("uses the snapshot of an unsaved position", async () => {
    const { database, at } = await loadHomeForecast();
    const [{ snapshot }] = await listSnapshots(database);
    await saveSnapshot(database, { ...getPositionAtKm(200), tideStationId: null }, snapshot);

    const context = await findSessionContext(database, { position: getPositionAtKm(203), at });

    expect(context).toMatchObject({ spotId: null, conditions: { windKt: 18 } });
  });
});

describe("a phone session away from the home spot", () => {
  async function startSession(app) {
    app.controls.location.setAccess("always");
    app.controls.location.setPosition(OTHER_SPOT);
    app.controls.location.store.setState({ playbackRate: 0 });
    await app.navigate("StartSession");
    await userEvent.press(await screen.findByRole("button", { name: /^Start/ }));
  }

  async function expectSession(app, expected) {
    await waitFor(async () =>
      expect(await findRecordingSession(app.database)).toMatchObject(expected),
    );
    await app.services.location.stopTracking();
  }

  it("gets the spot where it starts, also without a forecast", async () => {
    const app = await loadHomeForecast();
    app.api.handle("POST /conditions", () => createErrorResponse(503, "unavailable"));

    await startSession(app);

    await expectSession(app, { spotId: OTHER_SPOT.id, conditions: null });
  });

  it("gets the conditions of a spot whose forecast was never opened", async () => {
    const app = await loadHomeForecast();
    serveForecast(app, { windKt: 21 });

    await startSession(app);

    await expectSession(app, { conditions: { windKt: 21 } });
  });
});
