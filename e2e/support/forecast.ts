import { randomInt, randomUUID } from "node:crypto";

import type { Conditions, Position, Spot } from "@spindrift/domain";

import { apiUrl } from "./environment";
import type { Rider } from "./riders";

type ForecastStub = {
  /** They repeat from the current hour. The default is 18 kt gusting 22, without waves or tide. */
  hours?: Partial<Conditions>[];
  timeZone?: string;
  isFailing?: boolean;
};

/** Replaces the dev server's simulated forecast at `position`. */
export async function stubForecast(position: Position, forecast: ForecastStub = {}): Promise<void> {
  const response = await fetch(`${apiUrl}/dev/forecast`, {
    method: "PUT",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ lat: position.lat, lon: position.lon, ...forecast }),
  });
  if (!response.ok) throw new Error(`PUT /dev/forecast answered ${response.status}.`);
}

/** Gives `rider` a home spot at a random position, so that no other test shares its forecast. */
export async function createHomeSpot(rider: Rider, overrides: Partial<Spot> = {}): Promise<Spot> {
  const id = randomUUID();
  const body = {
    name: "Praia do Guincho",
    lat: randomInt(3700, 4200) / 100,
    lon: randomInt(-1000, -800) / 100,
    tideStationId: null,
    sportRanges: [{ sport: "kite" as const, minKt: 15, maxKt: 25, goodDirs: [] }],
    ...overrides,
  };
  await rider.api.PUT("/spots/{id}", { params: { path: { id } }, body });
  await rider.api.PUT("/me", { body: { homeSpotId: id } });
  return { id, ...body };
}
