import { randomUUID } from "node:crypto";

import { waitFor } from "@testing-library/react-native";

import { createMemoryStorage } from "../../../dev/fakes/src/storage";
import { createFakeWatchServices } from "../../../dev/fakes/src/watch/createFakeWatchServices";
import { FAKE_WATCH } from "../../../dev/fakes/src/watch/watchLink";
import { WatchController } from "../../watch/src/WatchController";
import { getPairingStore } from "../src/features/watch/link/pairings";
import { buildPaidProfile } from "./builders";
import { createTestPhone, type RiderData, START_TIME, type TestPhone } from "./phone";
import { renderApp } from "./renderApp";

/** The real watch app, without its screens, within range of `phone`. */
export function launchWatch(phone: TestPhone) {
  const { services, controls } = createFakeWatchServices({
    createId: randomUUID,
    radio: phone.watchRadio,
    storage: createMemoryStorage(),
  });
  const controller = new WatchController(services);
  controller.attach();
  const { data, recorder } = controller;

  return {
    ...controls,
    controller,
    library: data.library,
    listSessions: () => data.sessions.store.getState(),
    /** A 30 s ride with one landing. Returns the session as the watch stores it. */
    recordSession: (trickId = "kite-back-roll") => {
      recorder.start({ accountId: phone.userId, sport: "kite", shortlistIds: [trickId] });
      controls.sensors.simulateRide(30);
      recorder.logAttempt(trickId, "landed");
      recorder.end();
      return data.sessions.store.getState().at(-1)!;
    },
  };
}

/** Launches the app with a paired watch, and waits for their first sync. */
export async function renderAppWithWatch(data: RiderData = {}) {
  const phone = createTestPhone({ profile: buildPaidProfile(), ...data });
  const watch = launchWatch(phone);
  for (const clock of [phone.controls.clock, watch.clock]) clock.setTime(START_TIME);
  const pairing = { accountId: phone.userId, pairingKey: "key" };
  watch.library.pairing.save(pairing);
  await getPairingStore(phone.services.preferences).update(() => [
    { ...pairing, watchId: FAKE_WATCH.id, watchName: FAKE_WATCH.name, pendingRemoval: null },
  ]);

  const app = await renderApp(phone);
  await waitFor(() => {
    if (!watch.library.getRider()) throw new Error("The watch has not received the rider's data.");
  });
  const setInRange = (isInRange: boolean) => app.controls.watchLink.store.setState({ isInRange });
  return { app, watch, setInRange };
}
