import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Section, type SectionProps } from "../Section";

const OUTCOMES = ["purchased", "pending", "cancelled", "refused"] as const;

export function BillingSection({ phone: { subscription } }: SectionProps): ReactElement {
  const { store } = subscription;
  const { isAvailable, outcome, purchase } = useStore(store);
  return (
    <Section title="App store">
      <label>
        <input
          type="checkbox"
          checked={isAvailable}
          onChange={() => store.setState({ isAvailable: !isAvailable })}
        />
        Available
      </label>
      <label>
        Next purchase
        <select
          value={outcome}
          onChange={({ target }) => store.setState({ outcome: OUTCOMES[target.selectedIndex] })}
        >
          {OUTCOMES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <button type="button" onClick={() => subscription.grantPurchase("monthly")}>
        Approve a purchase
      </button>
      <button
        type="button"
        disabled={purchase?.cancelledAt !== null}
        onClick={subscription.cancelRenewal}
      >
        Cancel renewal
      </button>
    </Section>
  );
}
