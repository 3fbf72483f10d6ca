import type { FakeControls } from "@spindrift/fakes/src/createFakeServices";

import { apiUrl } from "../pageOptions";

const POLL_INTERVAL_MS = 1000;

type GatewayNotification = { id: string; title: string; body: string; data: { crewId: string } };

/** Stands for APNs and FCM: moves notifications from the dev server's gateway to the push stand-in. */
export function pollPushGateway({ push, network }: FakeControls): void {
  async function deliverNotifications(token: string): Promise<void> {
    const response = await fetch(`${apiUrl}/dev/push?${new URLSearchParams({ token })}`);
    const notifications: GatewayNotification[] = await response.json();
    for (const { id, title, body, data } of notifications)
      push.deliverNotification({ id, title, body, crewId: data.crewId });
  }

  setInterval(() => {
    const { token } = push.store.getState();
    if (token && network.isConnected()) deliverNotifications(token).catch(console.warn);
  }, POLL_INTERVAL_MS);
}
