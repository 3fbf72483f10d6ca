import { type ReactElement, useEffect, useState } from "react";

import { Section, type SectionProps } from "../Section";

const MINUTE_MS = 60_000;
const STEPS = [
  { label: "+10 min", durationMs: 10 * MINUTE_MS },
  { label: "+1 hour", durationMs: 60 * MINUTE_MS },
  { label: "+1 day", durationMs: 24 * 60 * MINUTE_MS },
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
