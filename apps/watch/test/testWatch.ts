import { randomUUID } from "node:crypto";

import { jest } from "@jest/globals";
import { Reassembler, WatchClient } from "@spindrift/watch-protocol";

import { createMemoryStorage } from "../../../dev/fakes/src/storage";
import { createFakeWatchServices } from "../../../dev/fakes/src/watch/createFakeWatchServices";
import { createRadioPair } from "../../../dev/fakes/src/watch/radio";
import { createFakeWatchLink } from "../../../dev/fakes/src/watch/watchLink";
import { listOptions } from "../src/navigation/listOptions";
import { WatchController } from "../src/WatchController";

export const PAIRING = { accountId: "account-1", pairingKey: "key-1" };

const CATALOG = {
  groupNames: { freestyle: "Freestyle", rolls: "Rolls", grabs: "Grabs" },
  tricks: [
    { id: "back-roll", name: "Back roll", setId: "rolls", nextIds: ["front-roll"] },
    { id: "front-roll", name: "Front roll", setId: "rolls", nextIds: ["double-roll"] },
    { id: "double-roll", name: "Double roll", setId: "rolls", nextIds: [] },
    { id: "tail-grab", name: "Tail grab", setId: "grabs", nextIds: [] },
  ].map((trick) => ({ ...trick, sport: "kite", deckId: "freestyle", band: "am" })),
};

export function buildRider(overrides = {}) {
  const backRoll = { trickId: "back-roll", state: "landed", landCount: 9, sessionCount: 2 };
  return {
    paidUntil: Date.now() + 86_400_000,
    units: "metric",
    sports: ["kite"],
    bag: [{ ...backRoll, firstLandedAt: 1, source: "session" }],
    plans: [{ id: "plan", name: "Roll day", sport: "kite", trickIds: ["front-roll", "back-roll"] }],
    upNextIds: ["tail-grab"],
    ...overrides,
  };
}

export function createUnpairedWatch({ storage = createMemoryStorage(), hasAppKey = true } = {}) {
  const radios = createRadioPair();
  const { services, controls } = createFakeWatchServices({
    createId: randomUUID,
    hasAppKey,
    radio: radios.watch,
    storage,
  });
  const controller = new WatchController(services);
  const wait = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
  const getState = () => controller.navigator.store.getState();
  const getLabels = () => listOptions(getState().screen, controller.data).map(({ label }) => label);

  async function press(durationMs, pauseMs, key = "primary") {
    controls.emitInput({ type: "keyDown", key });
    await wait(durationMs);
    controls.emitInput({ type: "keyUp", key });
    await wait(pauseMs);
  }

  const watch = {
    ...controls,
    controller,
    storage,
    wait,
    getLabels,
    getScreen: () => getState().screen,
    getSessions: () => controller.data.sessions.store.getState(),
    getResults: () => watch.getSessions()[0].attempts.map((a) => `${a.result} ${a.trickId}`),
    click: (key = "primary") => press(50, 450, key),
    doubleClick: () => press(50, 100).then(() => press(50, 450)),
    hold: () => press(700, 50),
    rotate: (delta) => controls.emitInput({ type: "rotate", delta }),
    touch: async (gesture) => {
      controller.handleGesture(gesture);
      await wait(0);
    },
    choose: async (label) => {
      if (!getLabels().includes(label)) throw new Error(`No option is labelled ${label}.`);
      while (getLabels()[getState().cursor] !== label) await watch.click();
      await watch.hold();
    },
    endSession: async () => {
      await wait(20_000);
      await watch.hold();
      await watch.choose("End session");
      await watch.hold();
    },
    connectPhone: async () => {
      const options = { signal: new AbortController().signal, isBackground: false };
      const transport = await createFakeWatchLink(radios.phone, randomUUID).connect(
        "watch",
        options,
      );
      return new WatchClient(transport, new Reassembler());
    },
  };
  return watch;
}

/** A paired watch whose controller is not attached yet. Use it with Jest's fake timers. */
export function createPairedWatch({ rider = buildRider(), hasAppKey = true } = {}) {
  const watch = createUnpairedWatch({ hasAppKey });
  const { library } = watch.controller.data;
  library.pairing.save(PAIRING);
  library.catalog.save({ revision: 1, content: CATALOG });
  library.rider.save({ revision: 1, content: rider });
  return watch;
}

export function launchWatch(options = {}) {
  const watch = createPairedWatch(options);
  watch.controller.attach();
  return watch;
}

export async function launchRide(options = {}) {
  const watch = launchWatch(options);
  await watch.touch("buttonTap");
  return watch;
}

/** A new process on the storage of `watch`, `downtimeMs` later. */
export function restartWatch(watch, downtimeMs) {
  // Read first, because clearing the timers also resets the fake time.
  const restartTime = watch.clock.getTime() + downtimeMs;
  jest.clearAllTimers();
  jest.setSystemTime(restartTime);
  const restarted = createUnpairedWatch({ storage: watch.storage });
  restarted.controller.attach();
  return restarted;
}
