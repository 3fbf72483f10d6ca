import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Section, type SectionProps } from "../Section";

export function PushSection({ phone: { push } }: SectionProps): ReactElement {
  const { permission, promptResult, notifications } = useStore(push.store);
  return (
    <Section title="Push">
      <p>Permission: {permission}</p>
      <label>
        <input
          type="checkbox"
          checked={promptResult === "denied"}
          onChange={({ target }) =>
            push.store.setState({ promptResult: target.checked ? "denied" : "granted" })
          }
        />
        Refuse the prompt
      </label>
      {notifications.slice(-3).map((notification) => (
        <button
          key={notification.id}
          type="button"
          onClick={() => push.tapNotification(notification)}
        >
          {notification.title}: {notification.body}
        </button>
      ))}
    </Section>
  );
}
