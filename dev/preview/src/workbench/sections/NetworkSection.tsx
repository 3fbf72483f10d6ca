import { type ReactElement, useSyncExternalStore } from "react";

import { Section, type SectionProps } from "../Section";

export function NetworkSection({ phone: { network } }: SectionProps): ReactElement {
  const isConnected = useSyncExternalStore(network.subscribe, network.isConnected);
  return (
    <Section title="Network">
      <label>
        <input
          type="checkbox"
          checked={!isConnected}
          onChange={() => network.setConnected(!isConnected)}
        />
        Airplane mode
      </label>
    </Section>
  );
}
