import { screen } from "@testing-library/react-native";

import { buildMark, buildPaidProfile } from "../../../../test/builders";
import { pressButton, toggleCheckbox } from "../../../../test/interactions";
import { renderApp } from "../../../../test/renderApp";

async function openDeck(deckId, riderData) {
  const app = await renderApp(riderData);
  await app.navigate("Deck", { deckId });
}

describe("DeckScreen", () => {
  it("shows only the sets with a trick in the selected state", async () => {
    await openDeck("kite-hooked-freestyle", { marks: [buildMark("kite-back-roll")] });

    await toggleCheckbox("Landed");

    expect(screen.getByRole("heading", { name: "Back rolls" })).toBeOnTheScreen();
    expect(screen.queryByRole("heading", { name: "Pops and jumps" })).toBeNull();
  });

  it("shows only the tricks of the selected band", async () => {
    await openDeck("kite-hooked-freestyle");

    await toggleCheckbox("Advanced");

    expect(screen.getAllByRole("button", { name: /, Advanced$/ }).length).toBeGreaterThan(0);
    expect(screen.queryByRole("button", { name: /, (Grom|Am)$/ })).toBeNull();
  });

  it("offers no filter for a band that the deck lacks", async () => {
    await openDeck("kite-hooked-freestyle");

    expect(screen.queryByRole("checkbox", { name: "Pro" })).toBeNull();
  });

  it("names each card's state and band", async () => {
    await openDeck("kite-hooked-freestyle", { marks: [buildMark("kite-pop")] });

    expect(screen.getByRole("button", { name: "Pop, Landed, Grom" })).toBeOnTheScreen();
  });

  it("offers to clear filters that match nothing", async () => {
    await openDeck("kite-hooked-freestyle");
    await toggleCheckbox("Mastered");

    await pressButton("Clear filters");

    expect(screen.getByRole("heading", { name: "Pops and jumps" })).toBeOnTheScreen();
  });

  it("offers a free rider the upgrade on an early-access deck", async () => {
    await openDeck("surf-foil-surfing");

    await pressButton("Unlock");

    expect(await screen.findByText(/new decks before everyone else/)).toBeOnTheScreen();
  });

  it("opens an early-access deck to a paid rider", async () => {
    await openDeck("surf-foil-surfing", { profile: buildPaidProfile() });

    expect(screen.getByRole("checkbox", { name: "Up next" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Unlock" })).toBeNull();
  });
});
