import { beforeEach, describe, expect, it, jest } from "@jest/globals";

import { buildRider, launchRide, launchWatch } from "../test/testWatch";

beforeEach(() => void jest.useFakeTimers());

describe("starting", () => {
  it("selects the plan's first trick", async () => {
    const watch = await launchRide();
    expect(watch.getSessions()[0].selectedTrickId).toBe("front-roll");
  });

  it("offers the next tricks in a free ride", async () => {
    const watch = launchWatch();
    await watch.click();
    await watch.hold();
    expect(watch.getSessions()[0].shortlistIds).toEqual(["tail-grab"]);
  });

  it("needs a current subscription", async () => {
    const watch = await launchRide({ rider: buildRider({ paidUntil: Date.now() - 1 }) });
    expect(watch.getScreen().name).toBe("subscription");
    expect(watch.getSessions()).toEqual([]);
  });

  it("explains a denied location permission, then rides without pins", async () => {
    const watch = launchWatch();
    watch.sensors.store.setState({ hasLocation: false });
    await watch.hold();
    expect(watch.getScreen()).toMatchObject({ name: "permission", missing: "location" });

    await watch.choose("Ride anyway");
    watch.sensors.simulateRide(10);
    await watch.click();
    expect(watch.getSessions()[0].attempts).toMatchObject([{ lat: null, lon: null }]);
  });
});

describe("with one key", () => {
  it("logs a click as landed and a double click as bailed, on the same trick", async () => {
    const watch = await launchRide();
    await watch.click();
    await watch.doubleClick();
    expect(watch.getResults()).toEqual(["landed front-roll", "bailed front-roll"]);
  });

  it("vibrates differently for landed and bailed", async () => {
    const watch = await launchRide();
    await watch.click();
    await watch.click();
    await watch.doubleClick();
    expect(watch.vibrations.at(-1)).not.toEqual(watch.vibrations.at(-2));
  });

  it("lists the suggestion, the tricks, undo and end in the menu", async () => {
    const watch = await launchRide();
    await watch.click();
    await watch.wait(20_000);
    await watch.hold();
    expect(watch.getLabels()).toEqual([
      "Double roll",
      "Front roll",
      "Back roll",
      "All tricks",
      "Undo",
      "End session",
      "Keep riding",
    ]);
  });

  it("reaches any trick through its deck and set", async () => {
    const watch = await launchRide();
    await watch.hold();
    for (const label of ["All tricks", "Freestyle", "Grabs", "Tail grab"])
      await watch.choose(label);
    await watch.click();
    expect(watch.getResults()).toEqual(["landed tail-grab"]);
  });

  it("undoes a result with two holds while it shows", async () => {
    const watch = await launchRide();
    await watch.doubleClick();
    await watch.click();
    await watch.hold();
    await watch.hold();
    expect(watch.getResults()).toEqual(["bailed front-roll"]);
  });

  it("returns from a forgotten menu, so that the next click logs", async () => {
    const watch = await launchRide();
    await watch.hold();
    await watch.wait(15_000);
    await watch.click();
    expect(watch.getResults()).toEqual(["landed front-roll"]);
  });

  it("keeps a click's meaning after a brushed crown", async () => {
    const watch = await launchRide();
    watch.rotate(1);
    await watch.click();
    expect(watch.getResults()).toEqual(["landed front-roll"]);
  });

  it.each(["tap", "buttonTap", "longPress"])(
    "ignores an accidental %s in the menu",
    async (gesture) => {
      const watch = await launchRide();
      await watch.hold();
      await watch.touch(gesture);
      expect(watch.getScreen().name).toBe("menu");
    },
  );
});

it("logs bailed with the second key", async () => {
  const watch = await launchRide();
  await watch.click("secondary");
  expect(watch.getResults()).toEqual(["bailed front-roll"]);
});

describe("with the rotary input alone", () => {
  async function rotateAndConfirm(watch, ...deltas) {
    for (const delta of deltas) watch.rotate(delta);
    await watch.touch("longPress");
  }

  it("logs up as landed and down as bailed", async () => {
    const watch = await launchRide({ hasAppKey: false });
    await rotateAndConfirm(watch, -1, -1);
    await rotateAndConfirm(watch, 1);
    expect(watch.getResults()).toEqual(["landed front-roll", "bailed front-roll"]);
  });

  it("ignores a long press without a recent rotation", async () => {
    const watch = await launchRide({ hasAppKey: false });
    watch.rotate(-1);
    await watch.wait(5_000);
    await watch.touch("longPress");
    expect(watch.getResults()).toEqual([]);
  });

  it("ends the session", async () => {
    const watch = await launchRide({ hasAppKey: false });
    await rotateAndConfirm(watch, -1, 1);
    await rotateAndConfirm(watch, -1, -1);
    await rotateAndConfirm(watch);
    expect(watch.getScreen().name).toBe("summary");
  });
});

describe("cards and suggestions", () => {
  const getNotices = (watch, type) => watch.getScreen().notices.filter((n) => n.type === type);

  it("deals a card for the first landing only", async () => {
    const watch = await launchRide();
    await watch.click();
    expect(getNotices(watch, "card")).toMatchObject([{ award: { kind: "card" } }]);
    await watch.click();
    expect(getNotices(watch, "card")).toEqual([]);
  });

  it("counts the landings of a session that has not synced", async () => {
    const watch = await launchRide();
    await watch.click();
    await watch.endSession();
    for (const label of ["Done", "Done", "Roll day"]) await watch.choose(label);
    await watch.click();
    expect(getNotices(watch, "card")).toEqual([]);
  });

  it("deals gold for the tenth landing in a third session", async () => {
    const watch = await launchRide();
    await watch.hold();
    await watch.choose("Back roll");
    await watch.click();
    expect(getNotices(watch, "card")).toMatchObject([{ award: { kind: "gold" } }]);
  });

  it("suggests a solid trick after two bails without selecting it", async () => {
    const watch = await launchRide();
    await watch.doubleClick();
    await watch.doubleClick();
    expect(getNotices(watch, "suggestion")[0].suggestion.trickId).toBe("back-roll");
    expect(watch.getSessions()[0].selectedTrickId).toBe("front-roll");
  });

  it("selects the suggestion with a hold while it shows", async () => {
    const watch = await launchRide();
    await watch.doubleClick();
    await watch.doubleClick();
    await watch.wait(2_000);
    await watch.hold();
    expect(watch.getSessions()[0].selectedTrickId).toBe("back-roll");
  });
});
