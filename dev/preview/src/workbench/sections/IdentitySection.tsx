import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Section, type SectionProps } from "../Section";

const OUTCOMES = ["approved", "cancelled", "failed"] as const;

export function IdentitySection({ phone: { identity } }: SectionProps): ReactElement {
  const { store } = identity;
  const { email, isEmailVerified, outcome } = useStore(store);
  return (
    <Section title="Apple and Google">
      <label>
        Account
        <input
          type="email"
          value={email}
          onChange={({ target }) => store.setState({ email: target.value })}
        />
      </label>
      <label>
        <input
          type="checkbox"
          checked={isEmailVerified}
          onChange={() => store.setState({ isEmailVerified: !isEmailVerified })}
        />
        Address is verified
      </label>
      <label>
        Next sign-in
        <select
          value={outcome}
          onChange={({ target }) => store.setState({ outcome: OUTCOMES[target.selectedIndex] })}
        >
          {OUTCOMES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </Section>
  );
}
