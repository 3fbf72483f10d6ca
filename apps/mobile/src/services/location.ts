import type { Position, TrackPoint } from "@spindrift/domain";

/** `denied`: the system will not ask again, so only its Settings app can grant the permission. */
export type PermissionStatus = "granted" | "undetermined" | "denied";

export type LocationPermission = {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** False when the rider granted only an approximate location. */
  isPrecise: boolean;
  /** False when location is switched off for the whole phone. */
  isServiceEnabled: boolean;
};

export type LocationFix = Omit<TrackPoint, "hr">;

/** The text of the notification that Android shows while tracking. */
export type TrackingNotice = { title: string; body: string };

export type LocationService = {
  getPermission: () => Promise<LocationPermission>;
  requestForegroundPermission: () => Promise<LocationPermission>;
  /** Needs the foreground permission. Android 11 and later open the Settings app. */
  requestBackgroundPermission: () => Promise<LocationPermission>;
  openSettings: () => Promise<void>;
  /** Never prompts or rejects. Resolves to null without permission, or without a fix in 15 s. */
  getCurrentPosition: () => Promise<Position | null>;
  /**
   * Low-power updates, about one per kilometre, while the app is open. Never prompts, and reports
   * nothing without permission. Returns the unsubscribe function.
   */
  watchPosition: (listener: (position: Position) => void) => () => void;
  /** Sets the one receiver of tracked fixes. The process stays alive until `handler` resolves. */
  setFixHandler: (handler: (fixes: LocationFix[]) => Promise<void>) => void;
  /** Starts 1 Hz tracking that continues in the background. Call it while the app is open. */
  startTracking: (notice: TrackingNotice) => Promise<void>;
  /** Does nothing when tracking is not running. */
  stopTracking: () => Promise<void>;
};
