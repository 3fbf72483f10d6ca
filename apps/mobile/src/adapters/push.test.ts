import { expect, it, jest } from "@jest/globals";
import * as Notifications from "expo-notifications";

import { createPushService } from "./push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: "android", data: "fcm-token" })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const notification = { request: { content: { data: { crewId: "crew-1" } } } } as never;

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads the permission %j as %s", async (status, expected) => {
  library.getPermissionsAsync.mockResolvedValue(status as never);

  expect(await createPushService().getPermission()).toBe(expected);
});

it("registers the native token", async () => {
  expect(await createPushService().registerDevice()).toEqual({
    platform: "android",
    token: "fcm-token",
  });
});

it.each([true, false])("shows a foreground banner if the listener returns %s", async (expected) => {
  createPushService().onReceive(() => expected);
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification(notification)).toMatchObject({
    shouldShowBanner: expected,
  });
});

it("consumes the notification that launched the app", () => {
  library.getLastNotificationResponse.mockReturnValue({ notification } as never);
  const listener = jest.fn();

  createPushService().onOpen(listener);

  expect(listener).toHaveBeenCalledWith({ crewId: "crew-1" });
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
