import { type Attempt, runAtOnce, summarizeTrack } from "@spindrift/domain";
import { fireEvent, screen } from "@testing-library/react-native";

import type { Schemas } from "../src/api/types";
import { buildAttempt, buildSession, buildTrack } from "./builders";
import { createTestPhone, type RiderData, type TestPhone } from "./phone";

/** Picks from the open trick picker. */
export async function chooseTrick(trickName: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText("Search tricks"), trickName);
  fireEvent.press(await screen.findByText(trickName));
}

export type RidePhone = { phone: TestPhone; session: Schemas["Session"]; landing: Attempt };

/** A phone whose server holds a ride from 14:05 to 14:15 with one pinned back roll at 14:06. */
export function createRidePhone(
  overrides: Partial<Schemas["Session"]> = {},
  data: RiderData = {},
): RidePhone {
  const { startedAt } = buildSession(overrides);
  const track = buildTrack(startedAt, 600);
  const session = buildSession({
    ...runAtOnce(summarizeTrack(track)),
    name: "Sunday poniente",
    endedAt: startedAt + 600_000,
    pointCount: track.length,
    ...overrides,
  });
  const landing = buildAttempt(session, { lat: 36.02432, lon: -5.63 });
  const phone = createTestPhone({ sessions: [session], attempts: [landing], ...data });
  phone.api.handle("GET /sessions/{id}/track", () => ({ points: track }));
  return { phone, session, landing };
}
