import "./watch.css";

import { createFakeWatchServices } from "@spindrift/fakes/src/watch/createFakeWatchServices";
import { WatchApp } from "@spindrift/watch/src/WatchApp";
import { WatchController } from "@spindrift/watch/src/WatchController";
import type { ReactElement } from "react";

import { createBroadcastRadio } from "./broadcastRadio";
import { WatchCase } from "./WatchCase";
import { WatchControls } from "./WatchControls";

const { services, controls } = createFakeWatchServices({
  createId: () => crypto.randomUUID(),
  radio: createBroadcastRadio(),
  // A second frame cannot open expo-sqlite's storage.
  storage: localStorage,
});
const controller = new WatchController(services);

setInterval(controls.sensors.emitSecond, 1000);
window.spindriftWatch = controls;

export function WatchView(): ReactElement {
  return (
    <main className="watch-view">
      <WatchCase emitInput={controls.emitInput}>
        <WatchApp controller={controller} />
      </WatchCase>
      <WatchControls controls={controls} />
    </main>
  );
}
