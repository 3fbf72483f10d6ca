import type { FakeWatchControls } from "@spindrift/fakes/src/watch/createFakeWatchServices";
import type { ReactElement } from "react";
import { useStore } from "zustand";

type ToggleProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <label>
      <input type="checkbox" checked={isOn} onChange={() => onChange(!isOn)} />
      {label}
    </label>
  );
}

export function WatchControls({ controls }: { controls: FakeWatchControls }): ReactElement {
  const { sensors, device } = controls;
  const { hasLocation, accuracyM } = useStore(sensors.store);
  const { isInForeground } = useStore(device);
  return (
    <section className="watch-controls" aria-label="Watch controls">
      <p>
        Click, double-click or hold the teal key, or the space bar. Scroll, or use the arrow keys,
        to turn the crown.
      </p>
      <Toggle
        label="GPS signal"
        isOn={accuracyM !== null}
        onChange={(isOn) => sensors.store.setState({ accuracyM: isOn ? 4 : null })}
      />
      <Toggle
        label="Location permission"
        isOn={hasLocation}
        onChange={(isOn) => sensors.store.setState({ hasLocation: isOn })}
      />
      <Toggle
        label="App in the foreground"
        isOn={isInForeground}
        onChange={(isOn) => device.setState({ isInForeground: isOn })}
      />
      <button type="button" onClick={() => sensors.simulateRide(300)}>
        Ride 5 minutes
      </button>
      <button type="button" onClick={() => window.location.reload()}>
        Restart the app
      </button>
    </section>
  );
}
