import type { BluetoothState } from "@spindrift/mobile/src/services/bluetooth";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Section, type SectionProps } from "../Section";

const STATE_LABELS: Record<BluetoothState, string> = {
  ready: "On",
  poweredOff: "Off",
  unauthorized: "Permission denied",
  unsupported: "Unsupported",
};

export function HeartRateSection({ phone: { heartRate } }: SectionProps): ReactElement {
  const { store } = heartRate;
  const { bluetoothState, isInRange } = useStore(store);
  return (
    <Section title="Heart-rate sensor">
      <label>
        Bluetooth
        <select
          value={bluetoothState}
          onChange={({ target }) =>
            store.setState({ bluetoothState: target.value as BluetoothState })
          }
        >
          {Object.entries(STATE_LABELS).map(([state, label]) => (
            <option key={state} value={state}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        <input
          type="checkbox"
          checked={isInRange}
          onChange={() => store.setState({ isInRange: !isInRange })}
        />
        Sensor in range
      </label>
    </Section>
  );
}
