import { expect, it, jest } from "@jest/globals";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { keepAwakeService } from "./keepAwake";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

it("releases the tag that it acquired", () => {
  keepAwakeService.acquire()();
  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.calls[0]!;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});
