import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import { i18n } from "../i18n/i18n";
import type { PushDevice, PushNotification, PushPermission, PushService } from "../services/push";

const CHANNEL_ID = "crew-messages";

function readPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return "granted";
  return status.canAskAgain ? "undetermined" : "denied";
}

function readDevice({ type, data }: Notifications.DevicePushToken): PushDevice {
  return { platform: type === "ios" ? "ios" : "android", token: data };
}

function readNotification({ request }: Notifications.Notification): PushNotification | null {
  const crewId = request.content.data?.crewId;
  return typeof crewId === "string" ? { crewId } : null;
}

/** Android shows neither the prompt nor a notification without a channel. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("crews:push.channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createPushService(): PushService {
  const receiveListeners = new Set<(notification: PushNotification) => boolean>();

  Notifications.setNotificationHandler({
    handleNotification: async (received) => {
      const notification = readNotification(received);
      const isShown =
        !notification ||
        [...receiveListeners].map((listener) => listener(notification)).every(Boolean);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => readPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      await createChannel();
      return readPermission(await Notifications.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),
    registerDevice: async () => {
      await createChannel();
      return readDevice(await Notifications.getDevicePushTokenAsync());
    },
    unregisterDevice: async () => {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
    onTokenChange: (listener) => {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(readDevice(token)),
      );
      return () => subscription.remove();
    },
    onReceive: (listener) => {
      receiveListeners.add(listener);
      return () => void receiveListeners.delete(listener);
    },
    onOpen: (listener) => {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const notification = response && readNotification(response.notification);
        if (!notification) return;
        // Otherwise the next subscriber would open the same notification again.
        Notifications.clearLastNotificationResponse();
        listener(notification);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
