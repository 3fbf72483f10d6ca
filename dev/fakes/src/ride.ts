import { KMH_PER_MPS, offsetPosition, type Position, type TrackPoint } from "@spindrift/domain";

const TURN_S = 9;
const TURN_SPEED_FRACTION = 0.45;

/** Where a simulated rider is, relative to the launch. It is plain data, so it can be persisted. */
export type RideState = { second: number; eastM: number; northM: number; speed: number };

export const RIDE_START: RideState = { second: 0, eastM: 0, northM: 0, speed: 0 };

/** Outbound and inbound reaches come in pairs of one length, so the rider returns to the beach. */
function getReachDurationS(reachIndex: number): number {
  return Math.round(
    58 +
      14 * Math.sin(Math.floor((reachIndex + 1) / 2) * 2.4) +
      5 * Math.sin(Math.floor(reachIndex / 2) * 1.3),
  );
}

function findReach(second: number): { index: number; elapsedS: number; durationS: number } {
  let elapsedS = second;
  for (let index = 0; ; index += 1) {
    const durationS = getReachDurationS(index);
    if (elapsedS < durationS) return { index, elapsedS, durationS };
    elapsedS -= durationS;
  }
}

/** One more second of reaches to the west and back, with gusts and a slow turn at each end. */
export function advanceRide(state: RideState, cruiseSpeedKmh: number): RideState {
  const { index, elapsedS, durationS } = findReach(state.second);
  const isOutbound = index % 2 === 0;
  const turnFraction = Math.max(0, (elapsedS + 1 - (durationS - TURN_S)) / TURN_S);

  // The rider works down the beach for ten reaches, then back up.
  const driftSign = Math.floor(index / 10) % 2 === 0 ? -1 : 1;
  const bend = 0.2 * Math.sin(index * 1.7) * Math.cos((Math.PI * elapsedS) / durationS);
  const driftAngle = driftSign * (0.06 + turnFraction * (Math.PI - 0.12));
  const angle = driftAngle + (isOutbound ? 0.16 : -0.16) + bend;

  const gust = 1 + 0.16 * Math.sin(state.second / 17) + 0.07 * Math.sin(state.second / 4.3);
  const targetSpeed = (cruiseSpeedKmh / KMH_PER_MPS) * (turnFraction ? TURN_SPEED_FRACTION : gust);
  const speed = state.speed + Math.min(1.5, (targetSpeed - state.speed) * 0.3);
  const distanceM = (state.speed + speed) / 2;
  return {
    second: state.second + 1,
    eastM: state.eastM + distanceM * Math.cos(angle) * (isOutbound ? -1 : 1),
    northM: state.northM + distanceM * Math.sin(angle),
    speed,
  };
}

export function getRidePosition(launch: Position, { eastM, northM }: RideState): Position {
  return offsetPosition(launch, eastM, northM);
}

/** A whole ride at 1 Hz, for tests and sample sessions. */
export function createRideTrack(options: {
  launch: Position;
  startedAt: number;
  durationS: number;
  speedKmh?: number;
}): TrackPoint[] {
  let state = RIDE_START;
  return Array.from({ length: options.durationS }, (_, second) => {
    state = advanceRide(state, options.speedKmh ?? 30);
    return {
      t: options.startedAt + second * 1000,
      ...getRidePosition(options.launch, state),
      speed: state.speed,
      accuracyM: 4,
      hr: getRideHeartRate(second),
    };
  });
}

export function getRideHeartRate(second: number): number {
  return Math.round(140 + 14 * Math.sin(second / 95) + 5 * Math.sin(second / 13));
}
