import { getLocalHour } from "@spindrift/domain";

import { DATABASE_URL, REDIS_URL } from "../../scripts/support/service-urls";

function replacePath(url: string, path: string): string {
  return Object.assign(new URL(url), { pathname: `/${path}` }).href;
}

export const apiPort = process.env.E2E_API_PORT ?? "8090";
export const previewPort = process.env.E2E_PREVIEW_PORT ?? "8091";
export const apiUrl = `http://localhost:${apiPort}`;
export const previewUrl = `http://localhost:${previewPort}`;

// The development PostgreSQL and Redis servers, but not the development data.
export const databaseUrl = replacePath(
  DATABASE_URL,
  process.env.E2E_DATABASE_NAME ?? "spindrift_e2e",
);
export const redisUrl = replacePath(REDIS_URL, process.env.E2E_REDIS_INDEX ?? "1");

// Today's plan expires at the phone's midnight, so a run in Spain's last hour moves two hours west.
export const timeZone =
  getLocalHour(Date.now(), "Europe/Madrid") === 23 ? "Atlantic/Azores" : "Europe/Madrid";

export const isSmallScreen = process.env.SMALL_SCREEN === "1";
export const isLargeText = process.env.LARGE_TEXT === "1";
