import { useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "../../services/ServicesContext";
import { getRecorder } from "./recorder/getRecorder";
import type { HeartRateState } from "./recorder/HeartRateMonitor";
import type { Recorder, RecorderState } from "./recorder/Recorder";

export function useRecorder(): Recorder {
  return getRecorder(useServices());
}

export function useRecorderState(): RecorderState {
  return useStore(useRecorder().state);
}

/** Keeps the paired sensor connected while the component is mounted. */
export function useHeartRate(): HeartRateState {
  const { heartRate } = useRecorder().sensors;
  useEffect(() => heartRate.acquire(), [heartRate]);
  return useStore(heartRate.state);
}
