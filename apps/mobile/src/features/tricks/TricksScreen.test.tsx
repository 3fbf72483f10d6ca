import { getDeck, getSportTricks, listDeckTricks } from "@spindrift/catalog";
import { act, screen, userEvent } from "@testing-library/react-native";

import { buildMark, buildProfile } from "../../../test/builders";
import { renderApp } from "../../../test/renderApp";
import { updateProfile } from "../../repositories/profile";

async function openTricks(riderData, params) {
  const app = await renderApp(riderData);
  await app.navigate("Tabs", { screen: "Tricks", params });
  return app;
}

const findCard = (name) => screen.findByRole("button", { name });
const findSetPanel = (setName) =>
  screen.findByRole("button", { name: new RegExp(`^${setName}, .*Change set$`) });

describe("the path", () => {
  it("opens at the trick that the rider unlocked", async () => {
    await openTricks({ marks: [buildMark("kite-back-roll")] });

    expect(await findSetPanel("Back rolls")).toBeOnTheScreen();
    expect(await findCard("Back roll, Landed")).toBeOnTheScreen();
  });

  it("opens at the first set for a rider who has landed everything", async () => {
    await openTricks({
      profile: buildProfile({ sports: ["wing"] }),
      marks: getSportTricks("wing").map((trick) => buildMark(trick.id)),
    });

    expect(await findSetPanel("Wing handling")).toBeOnTheScreen();
  });

  it("opens at a linked trick of another sport", async () => {
    await openTricks(
      { profile: buildProfile({ sports: ["kite", "wake"] }) },
      { focusTrickId: "wake-tantrum" },
    );

    expect(await findCard("Tantrum, Locked")).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Wake" })).toBeSelected();
  });

  it("leaves a sport that the rider drops while it is selected", async () => {
    const app = await openTricks(
      { profile: buildProfile({ sports: ["kite", "wake"] }) },
      { sport: "wake", focusTrickId: "wake-tantrum" },
    );

    await act(() => updateProfile(app.database, { sports: ["kite"] }));

    expect(await findSetPanel("Kite control")).toBeOnTheScreen();
  });

  it("follows a locked trick's link to its prerequisite in another set", async () => {
    await openTricks({}, { focusTrickId: "kite-back-roll" });

    await userEvent.press(screen.getAllByRole("link", { name: /^Needs/ })[0]);

    expect(await findSetPanel("Pops and jumps")).toBeOnTheScreen();
  });

  it("jumps to the set that the rider picks", async () => {
    await openTricks({});

    await userEvent.press(await findSetPanel("Kite control"));
    await userEvent.press(screen.getByText("Front rolls"));

    expect(await findCard("Front roll, Locked")).toBeOnTheScreen();
  });

  it("shows the path of the selected sport", async () => {
    await openTricks(
      { profile: buildProfile({ sports: ["kite", "surf"] }) },
      { focusTrickId: "kite-pop" },
    );

    await userEvent.press(screen.getByRole("tab", { name: "Surf" }));

    expect(await findSetPanel("Paddling out")).toBeOnTheScreen();
  });

  it("opens the detail of a pressed card", async () => {
    const app = await openTricks({}, { focusTrickId: "kite-back-roll" });

    await userEvent.press(await findCard("Back roll, Locked"));

    expect(app.navigation.getCurrentRoute()).toMatchObject({
      name: "TrickDetail",
      params: { trickId: "kite-back-roll" },
    });
  });
});

describe("the decks", () => {
  it("mark the one whose tricks are all landed as complete", async () => {
    const marks = listDeckTricks(getDeck("kite-foundations")).map(({ id }) => buildMark(id));

    await openTricks({ marks }, { view: "decks" });

    expect(screen.getAllByText("Complete")).toHaveLength(1);
  });

  it("open with their progress", async () => {
    const app = await openTricks({ marks: [buildMark("kite-back-roll")] });

    await userEvent.press(screen.getByRole("tab", { name: "Decks" }));
    await userEvent.press(screen.getByText(/^1 of \d+ landed$/));

    expect(app.navigation.getCurrentRoute()).toMatchObject({
      name: "Deck",
      params: { deckId: "kite-hooked-freestyle" },
    });
  });
});
