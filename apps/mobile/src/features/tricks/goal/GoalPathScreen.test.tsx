import { act, screen, userEvent } from "@testing-library/react-native";

import { buildMark } from "../../../../test/builders";
import { pressButton } from "../../../../test/interactions";
import { renderApp } from "../../../../test/renderApp";

const BACK_ROLL_GOAL = { sport: "kite", trickId: "kite-back-roll" };

async function openGoalPath(riderData) {
  const app = await renderApp(riderData);
  await app.navigate("GoalPath", { sport: "kite" });
  return app;
}

describe("GoalPathScreen", () => {
  it("shows the steps of a goal pinned without a connection", async () => {
    const app = await openGoalPath();
    await act(async () => app.controls.network.setConnected(false));

    await pressButton("Pin a goal");
    await userEvent.paste(screen.getByLabelText("Search tricks"), "double back roll");
    await userEvent.press(await screen.findByText("Double back roll"));

    expect(await screen.findByText(/\d+ tricks to go/)).toBeOnTheScreen();
  });

  it("does not offer a landed trick as a goal", async () => {
    await openGoalPath({ marks: [buildMark("kite-back-roll")] });

    await pressButton("Pin a goal");
    await userEvent.paste(screen.getByLabelText("Search tricks"), "back roll");

    expect(await screen.findByText("Back roll to toeside")).toBeOnTheScreen();
    expect(screen.queryByText("Back roll")).toBeNull();
  });

  it("restores an unpinned goal on Undo", async () => {
    await openGoalPath({ goals: [BACK_ROLL_GOAL] });
    await pressButton("Unpin");
    await screen.findByText("What are you chasing?");

    await pressButton("Undo");

    expect(await screen.findByText(/\d+ tricks to go/)).toBeOnTheScreen();
  });

  it("asks for the next goal once the goal is landed", async () => {
    await openGoalPath({ goals: [BACK_ROLL_GOAL], marks: [buildMark("kite-back-roll")] });

    expect(screen.getByText("Back roll is in your bag. What’s next?")).toBeOnTheScreen();
  });

  it("treats a goal from a later release as no goal", async () => {
    await openGoalPath({ goals: [{ sport: "kite", trickId: "kite-future-trick" }] });

    expect(screen.getByText("What are you chasing?")).toBeOnTheScreen();
  });
});
