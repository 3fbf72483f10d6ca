import { RefusedError, VersionError } from "@spindrift/watch-protocol";
import { useEffect, useState } from "react";

import { useProfile } from "../../../hooks/riderData";
import type { BluetoothDevice, BluetoothState } from "../../../services/bluetooth";
import { useServices } from "../../../services/ServicesContext";
import { createPairingCode, pairWatch } from "./pairWatch";

const SCAN_TIMEOUT_MS = 12_000;
/** Covers the system's own pairing prompt and the confirmation on the watch. */
const PAIRING_TIMEOUT_MS = 90_000;

export type PairingProblem =
  | Exclude<BluetoothState, "ready">
  | "noneFound"
  | "declined"
  | "pairedToOtherAccount"
  | "notInForeground"
  | "alreadyRecording"
  | "outdated"
  | "connectionLost";

export type PairingStep =
  | { name: "intro" }
  | { name: "scanning" }
  | { name: "confirming"; watch: BluetoothDevice; code: string }
  | { name: "failed"; problem: PairingProblem };

function getProblem(error: unknown): PairingProblem {
  if (error instanceof VersionError) return "outdated";
  const reason = error instanceof RefusedError ? error.reason : null;
  switch (reason) {
    case "declined":
    case "pairedToOtherAccount":
    case "notInForeground":
    case "alreadyRecording":
      return reason;
    default:
      return "connectionLost";
  }
}

type PairingFlow = {
  step: PairingStep;
  watches: BluetoothDevice[];
  startScan: () => Promise<void>;
  selectWatch: (watch: BluetoothDevice) => void;
  cancel: () => void;
};

export function usePairingFlow(): PairingFlow {
  const services = useServices();
  const { id: accountId, displayName: riderName } = useProfile();
  const [step, setStep] = useState<PairingStep>({ name: "intro" });
  const [watches, setWatches] = useState<BluetoothDevice[]>([]);

  useEffect(() => {
    if (step.name !== "scanning") return;
    const failScan = (): void => setStep({ name: "failed", problem: "noneFound" });
    const timer = setTimeout(failScan, SCAN_TIMEOUT_MS);
    const stopScan = services.watchLink.scan((watch) => {
      clearTimeout(timer);
      setWatches((found) => (found.some(({ id }) => id === watch.id) ? found : [...found, watch]));
    }, failScan);
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [services, step]);

  useEffect(() => {
    if (step.name !== "confirming") return;
    const attempt = new AbortController();
    const timer = setTimeout(
      () => setStep({ name: "failed", problem: "connectionLost" }),
      PAIRING_TIMEOUT_MS,
    );
    const request = { watch: step.watch, code: step.code, accountId, riderName };
    pairWatch(services, request, { signal: attempt.signal, timeoutMs: PAIRING_TIMEOUT_MS }).catch(
      (error) => attempt.signal.aborted || setStep({ name: "failed", problem: getProblem(error) }),
    );
    return () => {
      clearTimeout(timer);
      attempt.abort();
    };
  }, [services, step, accountId, riderName]);

  return {
    step,
    watches,
    startScan: async () => {
      const state = await services.watchLink.requestAccess();
      setWatches([]);
      setStep(state === "ready" ? { name: "scanning" } : { name: "failed", problem: state });
    },
    selectWatch: (watch) => setStep({ name: "confirming", watch, code: createPairingCode() }),
    cancel: () => setStep({ name: "intro" }),
  };
}
