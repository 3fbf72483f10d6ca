import { DAY_MS, HOUR_MS, MINUTE_MS } from "@spindrift/domain";
import { type ReactElement, useEffect, useState } from "react";

import { Section, type SectionProps } from "../Section";

const STEPS = [
  { label: "+10 min", durationMs: 10 * MINUTE_MS },
  { label: "+1 hour", durationMs: HOUR_MS },
  { label: "+1 day", durationMs: DAY_MS },
];

export function ClockSection({ phone: { clock } }: SectionProps): ReactElement {
  const [time, setTime] = useState(clock.getTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(clock.getTime()), 250);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <Section title="Phone clock">
      <p>{new Date(time).toLocaleString()}</p>
      {STEPS.map(({ label, durationMs }) => (
        <button key={label} type="button" onClick={() => clock.advance(durationMs)}>
          {label}
        </button>
      ))}
      <button type="button" onClick={() => clock.setTime(Date.now())}>
        Reset
      </button>
    </Section>
  );
}
