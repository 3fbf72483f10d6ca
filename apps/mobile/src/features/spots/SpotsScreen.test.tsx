import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { DEFAULT_POSITION } from "../../../../../dev/fakes/src/location";
import { buildSession, buildSpot } from "../../../test/builders";
import { createForecastPhone, HOME_SPOT, serveForecast } from "../../../test/forecast";
import { pressButton } from "../../../test/interactions";
import { renderApp } from "../../../test/renderApp";
import { findProfile } from "../../repositories/profile";
import { findSession } from "../../repositories/sessions";
import { deleteSpot, listSpots } from "../../repositories/spots";

const typeName = (name) => fireEvent.changeText(screen.getByLabelText("Spot name"), name);

async function openSpots(riderData = {}) {
  const app = await renderApp(createForecastPhone(riderData));
  await app.navigate("Spots");
  return app;
}

async function saveSpot() {
  await pressButton("Save spot");
  await screen.findByRole("heading", { name: "Spots" });
}

describe("SpotsScreen", () => {
  it("adds a spot at the current location without a connection", async () => {
    const app = await openSpots();
    await act(async () => app.controls.network.setConnected(false));

    await pressButton("Add a spot");
    await pressButton("Use my location");
    await waitFor(() =>
      expect(screen.getByRole("button", { name: "Use this position" })).toBeEnabled(),
    );
    await pressButton("Use this position");
    typeName("  Punta   Paloma ");
    await saveSpot();

    expect(await screen.findByRole("button", { name: "Edit Punta Paloma" })).toBeOnTheScreen();
    expect((await listSpots(app.database))[1]).toMatchObject(DEFAULT_POSITION);
  });

  it("shows a spot's current wind", async () => {
    const phone = createForecastPhone();
    serveForecast(phone, { windKt: 21.4, windDir: 90 });
    const app = await renderApp(phone);

    await app.navigate("Spots");

    expect(await screen.findByLabelText("21 knots from E")).toBeOnTheScreen();
  });

  it("shows no wind for a spot without a forecast", async () => {
    const app = await renderApp({ spots: [HOME_SPOT] });

    await app.navigate("Spots");

    await screen.findByText(/No forecast yet/);
    expect(screen.getByLabelText("Wind unknown")).toBeOnTheScreen();
  });

  it("points to the map pin when location is denied", async () => {
    const app = await openSpots();
    app.controls.location.setAccess("denied");

    await pressButton("Add a spot");
    await pressButton("Use my location");

    expect(await screen.findByText(/Move the map to place the pin/)).toBeOnTheScreen();
  });

  it.each([
    ["   ", "Give the spot a name."],
    ["x".repeat(41), "Keep the name to 40 characters."],
  ])("refuses the name %j", async (name, expected) => {
    await openSpots();
    await pressButton("Edit Los Lances");

    typeName(name);
    await pressButton("Save spot");

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("saves a wind range with directions", async () => {
    const app = await openSpots();
    await pressButton("Edit Los Lances");

    await pressButton("Increase Lightest wind");
    await userEvent.press(screen.getByRole("checkbox", { name: "Wind from E" }));
    await saveSpot();

    expect(await screen.findByText("Home · Wrong wind direction for kite.")).toBeOnTheScreen();
    expect((await listSpots(app.database))[0].sportRanges).toEqual([
      { sport: "kite", minKt: 16, maxKt: 25, goodDirs: [90] },
    ]);
  });

  it("makes another spot the home spot", async () => {
    const spot = buildSpot({ name: "Balneario" });
    const app = await openSpots({ spots: [HOME_SPOT, spot] });
    await pressButton("Edit Balneario");

    fireEvent(screen.getByRole("switch", { name: "Home spot" }), "valueChange", true);
    await saveSpot();

    expect((await findProfile(app.database)).homeSpotId).toBe(spot.id);
  });

  it("deletes the home spot and keeps its sessions", async () => {
    const session = buildSession({ spotId: HOME_SPOT.id });
    const app = await openSpots({ sessions: [session] });
    await pressButton("Edit Los Lances");

    await pressButton("Delete spot");
    await pressButton("Delete");

    expect(await screen.findByText("Where do you ride?")).toBeOnTheScreen();
    expect(await findSession(app.database, session.id)).toMatchObject({ spotId: null });
  });

  it("saves a spot that was deleted meanwhile under a new id", async () => {
    const app = await openSpots();
    await pressButton("Edit Los Lances");
    await act(() => deleteSpot(app.database, HOME_SPOT.id));

    await saveSpot();

    const [{ id }] = await listSpots(app.database);
    expect(id).not.toBe(HOME_SPOT.id);
  });

  it("returns from the map to the form on the system's back action", async () => {
    const app = await openSpots();
    await pressButton("Edit Los Lances");
    await pressButton("Move the pin");

    await act(async () => app.navigation.goBack());

    expect(await screen.findByLabelText("Spot name")).toBeOnTheScreen();
  });

  it("asks before it discards an edit", async () => {
    await openSpots();
    await pressButton("Edit Los Lances");
    typeName("Lances Norte");

    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});
