import { expect, it } from "vitest";

import { createRun, repeatSpeed } from "../../test/tracks";
import { thinTrack } from "./thinning";

const track = createRun(repeatSpeed(8, 7));

it("keeps every point of a track at the limit", () => {
  expect(thinTrack(track, 7)).toEqual(track);
});

it("keeps evenly spaced points of a track above the limit", () => {
  expect(thinTrack(track, 3).map(({ t }) => t)).toEqual([0, 3000, 6000]);
});
