import { describe, expect, it } from "@jest/globals";
import { getTrick } from "@spindrift/catalog";
import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { buildAttempt, buildMark, buildPaidProfile, buildSession } from "../../../../test/builders";
import { pressButton } from "../../../../test/interactions";
import type { RiderData } from "../../../../test/phone";
import { renderApp } from "../../../../test/renderApp";
import { findMark, getBag } from "../../../repositories/bag";
import { listGoals } from "../../../repositories/goals";

const EARLY_ACCESS_TRICK_ID = "surf-towed-foil-flight";

const session = buildSession({ name: "Sunday poniente" });
const loggedData = {
  sessions: [session],
  attempts: [
    buildAttempt(session),
    buildAttempt(session, { result: "bailed" }),
    buildAttempt(session, { result: "bailed" }),
  ],
};

async function openTrick(data: RiderData = {}, trickId = "kite-back-roll") {
  const app = await renderApp(data);
  await app.navigate("TrickDetail", { trickId });
  return app;
}

describe("trick detail", () => {
  it("keeps a back button on screen after the hero scrolls away", async () => {
    const app = await openTrick();
    fireEvent.scroll(screen.getByText("Coach’s cue"), {
      nativeEvent: { contentOffset: { y: 400 } },
    });

    fireEvent.press(within(screen.getByTestId("hero-bar")).getByRole("button", { name: "Back" }));

    expect(app.navigation.getCurrentRoute()?.name).toBe("Home");
  });

  it("shows the attempt statistics and the road to gold", async () => {
    await openTrick(loggedData);

    expect(await screen.findByLabelText("Rate 33 %")).toBeOnTheScreen();
    expect(screen.getByText("1 of 10 landings · 1 of 3 sessions")).toBeOnTheScreen();
  });

  it("says so when the attempts cannot be read", async () => {
    const app = await renderApp();
    await app.database.write((transaction) => transaction.run("DROP TABLE attempts"));

    await app.navigate("TrickDetail", { trickId: "kite-back-roll" });

    expect(await screen.findByText("Your tries couldn’t be read.")).toBeOnTheScreen();
  });

  it("unpins the goal", async () => {
    const app = await openTrick({ goals: [{ sport: "kite", trickId: "kite-back-roll" }] });

    await pressButton("Unpin goal");

    await screen.findByText("Back roll unpinned");
    expect(await listGoals(app.database)).toEqual([]);
  });

  it("opens a prerequisite", async () => {
    const app = await openTrick();

    await pressButton(/Sent jump/);

    expect(app.navigation.getCurrentRoute()?.params).toEqual({ trickId: "kite-sent-jump" });
  });

  it("says so when the trick is not in the catalogue", async () => {
    await openTrick({}, "kite-unreleased");

    expect(screen.getByText("Trick not found")).toBeOnTheScreen();
  });

  it("replaces the sport's goal", async () => {
    const app = await openTrick({ goals: [{ sport: "kite", trickId: "kite-kgb" }] });

    await pressButton(/Pin as goal/);

    await screen.findByRole("button", { name: "Unpin goal" });
    expect(await listGoals(app.database)).toEqual([{ sport: "kite", trickId: "kite-back-roll" }]);
  });
});

describe("marking landed", () => {
  it("deals the card offline and without the prerequisites", async () => {
    const app = await openTrick();
    act(() => app.controls.network.setConnected(false));

    await pressButton("Mark landed");

    expect(await screen.findByText("+3 points")).toBeOnTheScreen();
    expect((await getBag(app.database)).get("kite-back-roll")?.source).toBe("manual");
  });

  it("shows a failed save", async () => {
    const app = await openTrick();
    await app.database.write((transaction) => transaction.run("DROP TABLE outbox"));

    await pressButton("Mark landed");

    expect(await screen.findByText("That wasn’t saved. Try again.")).toBeOnTheScreen();
  });
});

describe("marking unlanded", () => {
  it("removes the card after a confirmation", async () => {
    const app = await openTrick({ marks: [buildMark("kite-back-roll")] });

    await pressButton("Landed. Mark unlanded");
    await pressButton("Mark unlanded");

    await screen.findByRole("button", { name: "Mark landed" });
    expect((await getBag(app.database)).size).toBe(0);
  });

  it("removes only the mark while logged landings remain", async () => {
    const app = await openTrick({ ...loggedData, marks: [buildMark("kite-back-roll")] });

    await pressButton("Landed. Mark unlanded");
    await pressButton("Remove my mark");

    await screen.findByText("Mark removed. Your logged landings keep the card.");
    expect(await findMark(app.database, "kite-back-roll")).toBeNull();
    expect((await getBag(app.database)).has("kite-back-roll")).toBe(true);
  });

  it("links to the sessions that hold the landings", async () => {
    const app = await openTrick(loggedData);

    await pressButton("Landed. Mark unlanded");
    await pressButton(/Sunday poniente/);

    expect(app.navigation.getCurrentRoute()).toMatchObject({
      name: "SessionReview",
      params: { sessionId: session.id },
    });
  });
});

describe("an early-access trick", () => {
  it("offers a free rider the upgrade", async () => {
    await openTrick({}, EARLY_ACCESS_TRICK_ID);

    await pressButton("Unlock");

    expect(await screen.findByRole("button", { name: "See offers" })).toBeOnTheScreen();
  });

  it("is not up next for a free rider who has its prerequisites", async () => {
    const { prerequisiteIds } = getTrick(EARLY_ACCESS_TRICK_ID);

    await openTrick({ marks: prerequisiteIds.map((id) => buildMark(id)) }, EARLY_ACCESS_TRICK_ID);

    expect(screen.getByLabelText("Towed foil flight, Locked")).toBeOnTheScreen();
  });

  it("can be marked by a member", async () => {
    await openTrick({ profile: buildPaidProfile() }, EARLY_ACCESS_TRICK_ID);

    expect(screen.getByRole("button", { name: "Mark landed" })).toBeOnTheScreen();
  });

  it("stays collected after the membership lapses", async () => {
    await openTrick({ marks: [buildMark(EARLY_ACCESS_TRICK_ID)] }, EARLY_ACCESS_TRICK_ID);

    expect(screen.getByRole("button", { name: "Landed. Mark unlanded" })).toBeOnTheScreen();
  });
});
