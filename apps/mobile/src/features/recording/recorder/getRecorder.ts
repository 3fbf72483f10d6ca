import type { Services } from "../../../services/services";
import { Recorder } from "./Recorder";

const recorders = new WeakMap<Services, Recorder>();

/** The recorder outlives the React tree, which Android destroys while a session is tracked. */
export function getRecorder(services: Services): Recorder {
  const recorder = recorders.get(services) ?? new Recorder(services);
  recorders.set(services, recorder);
  return recorder;
}
