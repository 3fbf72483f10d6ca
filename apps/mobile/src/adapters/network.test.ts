import { expect, it, jest } from "@jest/globals";
import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { createNetworkService } from "./network";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

it.each([
  { state: { isConnected: false, isInternetReachable: false }, expected: false },
  { state: { isConnected: true, isInternetReachable: false }, expected: true },
  { state: { isConnected: null, isInternetReachable: null }, expected: true },
])("reports $state as $expected", ({ state, expected }) => {
  const listener = jest.fn();
  createNetworkService().subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state);
  expect(listener).toHaveBeenCalledWith(expected);
});

it("refreshes the state when the app returns to the foreground", () => {
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  createNetworkService();
  addEventListener.mock.lastCall![1]("active");
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it("turns the reachability probe off", () => {
  createNetworkService();
  expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun()).toBe(false);
});
