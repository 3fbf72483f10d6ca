export type PushPermission = "granted" | "undetermined" | "denied";

/** A native APNs or FCM token. */
export type PushDevice = { platform: "ios" | "android"; token: string };

export type PushNotification = { crewId: string };

/** Each `on…` function returns the unsubscribe function. */
export type PushService = {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  openSettings: () => Promise<void>;
  /** Rejects when the system cannot supply a token. */
  registerDevice: () => Promise<PushDevice>;
  /** Invalidates the token and clears the notifications that are showing. */
  unregisterDevice: () => Promise<void>;
  onTokenChange: (listener: (device: PushDevice) => void) => () => void;
  /** For a notification that arrives in the foreground. It shows unless a listener returns false. */
  onReceive: (listener: (notification: PushNotification) => boolean) => () => void;
  /** For a tapped notification, including the one that launched the app. */
  onOpen: (listener: (notification: PushNotification) => void) => () => void;
};
