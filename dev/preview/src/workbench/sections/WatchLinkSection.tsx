import type { BluetoothState } from "@spindrift/mobile/src/services/bluetooth";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Section, type SectionProps } from "../Section";

const SLOW_FRAME_DELAY_MS = 400;

export function WatchLinkSection({ phone: { watchLink } }: SectionProps): ReactElement {
  const { store } = watchLink;
  const { isInRange, frameDelayMs, bluetoothState } = useStore(store);
  return (
    <Section title="Watch link">
      <label>
        <input
          type="checkbox"
          checked={!isInRange}
          onChange={() => store.setState({ isInRange: !isInRange })}
        />
        Cut the link
      </label>
      <label>
        <input
          type="checkbox"
          checked={frameDelayMs > 0}
          onChange={() => store.setState({ frameDelayMs: frameDelayMs ? 0 : SLOW_FRAME_DELAY_MS })}
        />
        Slow
      </label>
      <select
        aria-label="Phone's Bluetooth"
        value={bluetoothState}
        onChange={({ target }) =>
          store.setState({ bluetoothState: target.value as BluetoothState })
        }
      >
        <option value="ready">Bluetooth on</option>
        <option value="poweredOff">Bluetooth off</option>
        <option value="unauthorized">Permission denied</option>
      </select>
    </Section>
  );
}
