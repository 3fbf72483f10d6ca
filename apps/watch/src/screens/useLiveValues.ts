import type { LiveReading, TrackStats } from "@spindrift/domain";
import { useEffect, useReducer } from "react";

import { useController } from "../WatchContext";

const REFRESH_INTERVAL_MS = 1_000;

/** The timer only schedules renders. Every value comes from timestamps, so a pause loses nothing. */
export function useLiveValues(): LiveReading & TrackStats & { durationMs: number } {
  const { services, recorder, data } = useController();
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const now = services.clock.getTime();
  const startedAt = data.sessions.findRecording()?.startedAt ?? now;
  return { ...recorder.getLiveValues(now), durationMs: now - startedAt };
}
