import { expect, it, jest } from "@jest/globals";
import * as Haptics from "expo-haptics";

import { hapticsService } from "./haptics";

jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success", Warning: "warning" },
  notificationAsync: jest.fn(async () => undefined),
}));

it.each([
  ["landed", "success"],
  ["bailed", "warning"],
])("plays %s as %s", (pattern, expectedType) => {
  hapticsService.play(pattern);
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
