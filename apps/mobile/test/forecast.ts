import { type Conditions, HOUR_MS } from "@spindrift/domain";

import { createSnapshot, repeatHour } from "../../../packages/domain/test/snapshots";
import { buildProfile, buildSpot } from "./builders";
import { createTestPhone, type RiderData, START_TIME, type TestPhone } from "./phone";

export const HOME_SPOT = buildSpot();

/** Makes the API answer every position with 48 equal hours; the default is 18 kt gusting 22. */
export function serveForecast(
  phone: TestPhone,
  hour: Partial<Conditions> = {},
  timeZone = "Europe/Madrid",
): void {
  phone.api.handle("POST /conditions", () => {
    const now = phone.services.clock.getTime();
    const { hours } = createSnapshot(repeatHour(48, hour), now - (now % HOUR_MS));
    return { fetchedAt: now, timeZone, hours };
  });
}

/** A phone at noon whose rider has HOME_SPOT and the default forecast. */
export function createForecastPhone(data: RiderData = {}): TestPhone {
  const phone = createTestPhone({
    spots: [HOME_SPOT],
    ...data,
    profile: { ...(data.profile ?? buildProfile()), homeSpotId: HOME_SPOT.id },
  });
  phone.controls.clock.setTime(START_TIME);
  serveForecast(phone);
  return phone;
}
