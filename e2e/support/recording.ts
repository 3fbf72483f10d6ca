import { expect, type Page } from "@playwright/test";
import type { Attempt, Session, TrackPoint } from "@spindrift/domain";
import type { LocationAccess } from "@spindrift/fakes/src/location";

import { navigateTo } from "./phone";
import { createRider, type Rider } from "./riders";

const HOLD_DURATION_MS = 1600;

/** An onboarded kiter with no cards and no sessions. */
export async function createEmptyRider(): Promise<Rider> {
  const rider = await createRider({ preset: "new" });
  await rider.api.PUT("/me", { body: { sports: ["kite"], isOnboarded: true } });
  return rider;
}

type ServerSession = Session & { attempts: Attempt[]; track: TrackPoint[] };

/** Reads the first page of the rider's changes, which holds everything for an empty rider. */
export async function fetchServerSessions({ api }: Rider): Promise<ServerSession[]> {
  const { changes } = (await api.GET("/sync", { params: { query: { cursor: 0 } } })).data!;
  const attempts = changes.flatMap((change) => (change.kind === "attempt" && change.data) || []);
  const sessions = changes.flatMap((change) => (change.kind === "session" && change.data) || []);
  return Promise.all(
    sessions.map(async (session) => ({
      ...session,
      attempts: attempts
        .filter(({ sessionId }) => sessionId === session.id)
        .sort((a, b) => a.at - b.at),
      track: (await api.GET("/sessions/{id}/track", { params: { path: { id: session.id } } })).data!
        .points,
    })),
  );
}

export async function setLocationAccess(page: Page, access: LocationAccess): Promise<void> {
  await page.waitForFunction(() => window.spindrift);
  await page.evaluate((value) => window.spindrift.location.setAccess(value), access);
}

/** Starts a kite session two hours in the past, so that a simulated ride never ends in the future. */
export async function startSession(page: Page, access: LocationAccess = "always"): Promise<void> {
  await setLocationAccess(page, access);
  await page.evaluate(() => window.spindrift.clock.setTime(Date.now() - 2 * 3_600_000));
  await navigateTo(page, "StartSession", { sport: "kite" });
  await page.getByRole("button", { name: "Start kite session" }).click();
  await expect(page.getByRole("timer")).toBeVisible();
}

/** Simulates `durationS` of riding at once, and waits until its fixes are stored. */
export function simulateRide(page: Page, durationS: number): Promise<void> {
  return page.evaluate((value) => window.spindrift.location.simulateRide(value), durationS);
}

export async function pickTrick(page: Page, trickName: string): Promise<void> {
  await page.getByRole("button", { name: "All tricks" }).click();
  const dialog = page.getByRole("dialog");
  await dialog.getByRole("searchbox").or(dialog.getByRole("textbox")).fill(trickName);
  await dialog.getByText(trickName, { exact: true }).first().click();
  await expect(dialog).toBeHidden();
}

export async function logAttempt(page: Page, result: "Landed" | "Bailed"): Promise<void> {
  await page.getByRole("button", { name: `${result}: ` }).click();
  await expect(page.getByText(`${result} · `)).toBeVisible();
}

/** Times the hold in the page, so that the app's shorter timer fires first even on a busy machine. */
export async function holdButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, disabled: false }).hover();
  await page.mouse.down();
  await page.evaluate(
    (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    HOLD_DURATION_MS,
  );
  await page.mouse.up();
}

export async function endSession(page: Page): Promise<void> {
  await holdButton(page, "Hold to end");
  await expect(page.getByRole("timer")).toBeHidden();
}
