import { describe, expect, it } from "@jest/globals";
import { getTrick } from "@spindrift/catalog";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { DEFAULT_POSITION } from "../../../../../dev/fakes/src/location";
import { buildProfile } from "../../../test/builders";
import { pressButton, toggleCheckbox } from "../../../test/interactions";
import { renderApp } from "../../../test/renderApp";
import { getBag } from "../../repositories/bag";
import { findProfile } from "../../repositories/profile";
import { listSpots } from "../../repositories/spots";
import { draftQuery } from "./draft";
import { onboardingStrings } from "./strings";

const profile = buildProfile({ displayName: "Rider", sports: [], isOnboarded: false });
const firstKiteTrick = getTrick("kite-wind-window-control");
const backRoll = getTrick("kite-back-roll");

async function openSportsStep() {
  const app = await renderApp({ profile });
  await screen.findByText("What do you ride?");
  return app;
}

async function openTricksStep(sportNames = ["Kiteboarding"]) {
  const app = await openSportsStep();
  for (const name of sportNames) await toggleCheckbox(name);
  fireEvent.changeText(screen.getByLabelText("Your name"), "  Zoë  Marsh ");
  await pressButton("Continue");
  await screen.findByText("What can you land?");
  return app;
}

async function openHomeSpotStep() {
  const app = await openTricksStep();
  await toggleCheckbox(firstKiteTrick.name);
  await pressButton("Continue");
  await screen.findByText("Where do you ride?");
  return app;
}

async function selectBackRoll() {
  fireEvent.changeText(screen.getByLabelText("Search all kite tricks"), "back-roll");
  await toggleCheckbox(backRoll.name);
}

async function finishWith(buttonName) {
  await pressButton(buttonName);
  await screen.findByRole("button", { name: "Add to bag" });
}

describe("sports", () => {
  it("needs at least one sport", async () => {
    await openSportsStep();
    await pressButton("Continue");
    expect(screen.getByText(onboardingStrings.sports.missing)).toBeOnTheScreen();
  });

  it("needs a name", async () => {
    await openSportsStep();
    await toggleCheckbox("Surfing");
    await pressButton("Continue");
    expect(screen.getByText("Enter a name of 2 to 30 characters.")).toBeOnTheScreen();
  });
});

describe("landed tricks", () => {
  it("goes through each chosen sport", async () => {
    await openTricksStep(["Kiteboarding", "Surfing"]);
    await pressButton("Next: Surf");
    expect(
      await screen.findByRole("checkbox", { name: getTrick("surf-prone-paddle").name }),
    ).toBeOnTheScreen();
  });

  it("ticks only the chosen trick until the offer is accepted", async () => {
    await openTricksStep();
    await selectBackRoll();
    expect(screen.getByText("1 card")).toBeOnTheScreen();
  });

  it("ticks the prerequisites on request", async () => {
    const { database } = await openTricksStep();
    await selectBackRoll();
    await pressButton("Tick them too");
    await waitFor(async () => {
      const draft = await draftQuery.read(database);
      expect(draft!.trickIds).toEqual(
        expect.arrayContaining([...backRoll.prerequisiteIds, firstKiteTrick.id]),
      );
    });
  });

  it("gives the heading's room to the results of a search", async () => {
    await openTricksStep();
    fireEvent.changeText(screen.getByLabelText("Search all kite tricks"), "back");
    expect(screen.queryByText("What can you land?")).toBeNull();
  });

  it("says when a search finds nothing", async () => {
    await openTricksStep();
    fireEvent.changeText(screen.getByLabelText("Search all kite tricks"), "zzzz");
    expect(await screen.findByText("No such trick")).toBeOnTheScreen();
  });
});

describe("home spot", () => {
  it("saves the current location as the home spot", async () => {
    const { database } = await openHomeSpotStep();
    await pressButton("Use my location");
    fireEvent.changeText(screen.getByLabelText("Spot name"), " Los Lances ");
    await finishWith("Set home spot");
    const { homeSpotId } = (await findProfile(database))!;
    expect(await listSpots(database)).toMatchObject([
      { id: homeSpotId, name: "Los Lances", ...DEFAULT_POSITION },
    ]);
  });

  it("asks for a pin when location is denied", async () => {
    const { controls } = await openHomeSpotStep();
    controls.location.setAccess("denied");
    await pressButton("Use my location");
    await screen.findByText(/Location is off/);
    await pressButton("Set home spot");
    expect(screen.getByText(onboardingStrings.homeSpot.missingPosition)).toBeOnTheScreen();
  });

  it("can be skipped", async () => {
    const { database } = await openHomeSpotStep();
    await finishWith("Skip");
    expect(await listSpots(database)).toEqual([]);
  });
});

describe("finishing", () => {
  it("saves the name and sports", async () => {
    const { database } = await openHomeSpotStep();
    await finishWith("Skip");
    expect(await findProfile(database)).toMatchObject({
      displayName: "Zoë Marsh",
      sports: ["kite"],
      isOnboarded: true,
    });
  });

  it("deals the cards while offline", async () => {
    const { database, controls } = await openHomeSpotStep();
    act(() => controls.network.setConnected(false));
    await finishWith("Skip");
    expect([...(await getBag(database)).values()]).toMatchObject([
      { trickId: firstKiteTrick.id, source: "onboarding" },
    ]);
  });
});

it("resumes at the same step with its ticks after a relaunch", async () => {
  const app = await openTricksStep();
  await toggleCheckbox(firstKiteTrick.name);
  await waitFor(async () =>
    expect((await draftQuery.read(app.database))!.trickIds).toHaveLength(1),
  );
  screen.unmount();

  await renderApp(app.restart());

  expect(await screen.findByRole("checkbox", { name: firstKiteTrick.name })).toBeChecked();
});
