import { randomUUID } from "node:crypto";

import type { Rider } from "./riders";

/** Saves one kite plan on the server for each of `names`. */
export async function createPlans(rider: Rider, names: string[]): Promise<void> {
  for (const name of names) {
    const trickIds = ["kite-pop", "kite-sent-jump", "kite-back-roll"];
    await rider.api.PUT("/plans/{id}", {
      params: { path: { id: randomUUID() } },
      body: {
        name,
        sport: "kite",
        trickIds,
        createdAt: Date.now(),
        plannedAt: null,
        sentToWatchAt: null,
      },
    });
  }
}

export async function listServerPlans(
  rider: Rider,
): Promise<{ name: string; trickIds: string[] }[]> {
  const { data } = await rider.api.GET("/sync", { params: { query: { cursor: 0, limit: 500 } } });
  return data!.changes.flatMap((change) =>
    change.kind === "plan" && change.data ? change.data : [],
  );
}
