import { useEffect, useState } from "react";

import type { BluetoothDevice, BluetoothState } from "../../../services/bluetooth";
import { useServices } from "../../../services/ServicesContext";

export type SensorProblem = Exclude<BluetoothState, "ready"> | "scanFailed";

type SensorSearch = {
  status: "idle" | "requesting" | "scanning" | SensorProblem;
  sensors: BluetoothDevice[];
  startSearch: () => void;
};

/** Scans from `startSearch` until the component unmounts. */
export function useSensorSearch(): SensorSearch {
  const { heartRate } = useServices();
  const [status, setStatus] = useState<SensorSearch["status"]>("idle");
  const [sensorsById, setSensorsById] = useState<ReadonlyMap<string, BluetoothDevice>>(new Map());

  useEffect(() => {
    if (status !== "scanning") return;
    return heartRate.scan(
      (sensor) => setSensorsById((previous) => new Map(previous).set(sensor.id, sensor)),
      () => setStatus("scanFailed"),
    );
  }, [heartRate, status]);

  function startSearch(): void {
    setStatus("requesting");
    heartRate.requestAccess().then(
      (state) => setStatus(state === "ready" ? "scanning" : state),
      () => setStatus("scanFailed"),
    );
  }

  return { status, sensors: [...sensorsById.values()], startSearch };
}
