import type { LocationPermission } from "../../services/location";

export type LocationProblem = "serviceOff" | "denied" | "approximate" | "backgroundDenied";

/** The most serious reason why a session would record less than a full route. */
export function findLocationProblem(permission: LocationPermission): LocationProblem | null {
  if (!permission.isServiceEnabled) return "serviceOff";
  if (permission.foreground !== "granted") return "denied";
  if (!permission.isPrecise) return "approximate";
  return permission.background === "granted" ? null : "backgroundDenied";
}
