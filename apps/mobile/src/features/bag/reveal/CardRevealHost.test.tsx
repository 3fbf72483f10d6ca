import { describe, expect, it } from "@jest/globals";
import { allTricks } from "@spindrift/catalog";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildMark } from "../../../../test/builders";
import { type RenderedApp, renderApp } from "../../../../test/renderApp";
import { revealCards } from "./revealQueue";

function pressAddToBag() {
  fireEvent.press(screen.getByRole("button", { name: "Add to bag" }));
}

describe("the card reveal", () => {
  it("plays the card haptic", async () => {
    const app = await renderApp();

    act(() => revealCards([{ trickId: "kite-back-roll", kind: "card" }]));

    expect(app.controls.haptics.playedPatterns).toEqual(["card"]);
  });

  it("shows the level-up after its batch", async () => {
    await renderApp();
    const proTricks = allTricks.filter(({ band }) => band === "pro").slice(0, 6);
    act(() => revealCards(proTricks.map(({ id }) => ({ trickId: id, kind: "card" }))));
    expect(screen.getByText("6 new cards")).toBeOnTheScreen();

    pressAddToBag();

    expect(screen.getByText("Level up")).toBeOnTheScreen();
  });

  it("queues a reveal that arrives during another", async () => {
    await renderApp({ marks: [buildMark("kite-back-roll")] });
    act(() => revealCards([{ trickId: "kite-front-roll", kind: "card" }]));
    act(() => revealCards([{ trickId: "kite-back-roll", kind: "gold" }]));
    expect(screen.queryByText("Gold foil card")).toBeNull();

    pressAddToBag();

    expect(screen.getByText("Gold foil card")).toBeOnTheScreen();
  });

  it("is not blocked by a batch of unknown tricks", async () => {
    await renderApp();

    act(() => {
      revealCards([{ trickId: "kite-unreleased", kind: "card" }]);
      revealCards([{ trickId: "kite-back-roll", kind: "card" }]);
    });

    expect(screen.getByText("New card")).toBeOnTheScreen();
  });
});

describe("a card dealt while a dialog is open", () => {
  async function dealCardUnderDialog(): Promise<RenderedApp> {
    const app = await renderApp({ marks: [buildMark("kite-back-roll")] });
    await app.navigate("Tabs", { screen: "Bag" });
    fireEvent.press(await screen.findByRole("button", { name: "Filter and sort" }));
    act(() => revealCards([{ trickId: "kite-front-roll", kind: "card" }]));
    return app;
  }

  it("does not start its reveal", async () => {
    const app = await dealCardUnderDialog();

    expect(screen.queryByText("New card", { includeHiddenElements: true })).toBeNull();
    expect(app.controls.haptics.playedPatterns).toEqual([]);
  });

  it("is revealed when the dialog closes", async () => {
    await dealCardUnderDialog();

    fireEvent.press(screen.getByRole("button", { name: "Close" }));

    expect(screen.getByText("New card")).toBeOnTheScreen();
  });
});
