import type {
  PushNotification,
  PushPermission,
  PushService,
} from "@spindrift/mobile/src/services/push";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "./storage";

const PERMISSION_KEY = "spindrift.pushPermission";

export type FakeNotification = PushNotification & { id: string; title: string; body: string };

type PushState = {
  permission: PushPermission;
  /** The rider's answer to the next prompt. */
  promptResult: "granted" | "denied";
  token: string | null;
  /** `isShown` is false when the app suppressed the banner. */
  notifications: (FakeNotification & { isShown: boolean })[];
};

export type FakePush = PushService & {
  store: StoreApi<PushState>;
  deliverNotification: (notification: FakeNotification) => void;
  tapNotification: (notification: PushNotification) => void;
};

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/**
 * Logs notifications in `store`. The permission survives a relaunch. A notification that is tapped
 * before the app has subscribed stands for the one that launched it.
 */
export function createFakePush(storage: KeyValueStorage, createId: () => string): FakePush {
  const store = createStore<PushState>(() => ({
    permission: (storage.getItem(PERMISSION_KEY) as PushPermission | null) ?? "undetermined",
    promptResult: "granted",
    token: null,
    notifications: [],
  }));
  store.subscribe(({ permission }) => storage.setItem(PERMISSION_KEY, permission));
  const receiveListeners = new Set<(notification: PushNotification) => boolean>();
  const openListeners = new Set<(notification: PushNotification) => void>();
  let launchNotification: PushNotification | null = null;

  return {
    store,
    getPermission: async () => store.getState().permission,
    requestPermission: async () => {
      const { permission, promptResult } = store.getState();
      if (permission === "undetermined") store.setState({ permission: promptResult });
      return store.getState().permission;
    },
    openSettings: async () => store.setState({ permission: "granted" }),
    registerDevice: async () => {
      const token = store.getState().token ?? createId();
      store.setState({ token });
      return { platform: "ios", token };
    },
    unregisterDevice: async () => store.setState({ token: null, notifications: [] }),
    onTokenChange: (listener) =>
      store.subscribe(({ token }, previous) => {
        if (token && previous.token && token !== previous.token)
          listener({ platform: "ios", token });
      }),
    onReceive: (listener) => addListener(receiveListeners, listener),
    onOpen: (listener) => {
      if (launchNotification) listener(launchNotification);
      launchNotification = null;
      return addListener(openListeners, listener);
    },
    deliverNotification: (notification) => {
      const answers = [...receiveListeners].map((listener) => listener(notification));
      const entry = { ...notification, isShown: !answers.includes(false) };
      store.setState(({ notifications }) => ({ notifications: [...notifications, entry] }));
    },
    tapNotification: (notification) => {
      if (openListeners.size === 0) launchNotification = notification;
      for (const listener of openListeners) listener(notification);
    },
  };
}
