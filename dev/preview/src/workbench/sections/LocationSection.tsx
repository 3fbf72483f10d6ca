import { DEFAULT_POSITION, type LocationAccess } from "@spindrift/fakes/src/location";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Section, type SectionProps } from "../Section";

const ACCESS_LABELS: Record<LocationAccess, string> = {
  always: "Always",
  whileUsing: "While using the app",
  approximate: "Approximate",
  denied: "Denied",
};
const POSITIONS = [
  { label: "Tarifa", position: DEFAULT_POSITION },
  { label: "Isla Canela (200 km)", position: { lat: 37.172, lon: -7.372 } },
  { label: "Cape Town", position: { lat: -33.8105, lon: 18.468 } },
];
const SIGNALS = [
  { label: "Good", accuracyM: 4 },
  { label: "Weak", accuracyM: 30 },
  { label: "None", accuracyM: null },
];
const PLAYBACK_RATES = [0, 1, 10, 60];

export function LocationSection({ phone: { location, map } }: SectionProps): ReactElement {
  const { store } = location;
  const state = useStore(store);
  const { areTilesFailing } = useStore(map.store);
  return (
    <Section title="Location and map">
      <label>
        Permission
        <select
          value={state.access}
          onChange={({ target }) => location.setAccess(target.value as LocationAccess)}
        >
          {Object.entries(ACCESS_LABELS).map(([access, label]) => (
            <option key={access} value={access}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <button
        type="button"
        onClick={() => store.setState({ isForegroundAnswered: false, isBackgroundAnswered: false })}
      >
        Ask again
      </button>
      <p>
        Position: {state.launch.lat}, {state.launch.lon}
      </p>
      {POSITIONS.map(({ label, position }) => (
        <button key={label} type="button" onClick={() => location.setPosition(position)}>
          {label}
        </button>
      ))}
      <label>
        Signal
        <select
          value={SIGNALS.findIndex(({ accuracyM }) => accuracyM === state.accuracyM)}
          onChange={({ target }) =>
            store.setState({ accuracyM: SIGNALS[Number(target.value)]?.accuracyM })
          }
        >
          {SIGNALS.map(({ label }, index) => (
            <option key={label} value={index}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        {state.speedKmh} km/h
        <input
          type="range"
          max={70}
          value={state.speedKmh}
          onChange={({ target }) => store.setState({ speedKmh: target.valueAsNumber })}
        />
      </label>
      <label>
        Playback
        <select
          value={state.playbackRate}
          onChange={({ target }) => store.setState({ playbackRate: Number(target.value) })}
        >
          {PLAYBACK_RATES.map((rate) => (
            <option key={rate} value={rate}>
              {rate === 0 ? "Paused" : `${rate}×`}
            </option>
          ))}
        </select>
      </label>
      <button type="button" onClick={() => void location.simulateRide(300)}>
        Ride 5 min
      </button>
      <label>
        <input
          type="checkbox"
          checked={areTilesFailing}
          onChange={() => map.store.setState({ areTilesFailing: !areTilesFailing })}
        />
        Map tiles fail
      </label>
    </Section>
  );
}
