import { expect, it, jest } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";

import { chooseVideo, createClipPhone, openTrick, pressLabel } from "../../../../test/clipScreens";
import { buildClip } from "../../../../test/clips";

it("says that a clip is public before it is posted", async () => {
  await openTrick(createClipPhone().phone);

  await chooseVideo();

  expect(screen.getByText(/Clips are public/)).toBeOnTheScreen();
});

it("refuses a video of 61 s", async () => {
  const { phone, media } = createClipPhone();
  media.setState({ video: { uri: "file:///long.mov", durationMs: 61_000 } });
  await openTrick(phone);

  await chooseVideo();

  await screen.findByText(/That video is 1:01 long/);
  expect(screen.queryByRole("button", { name: "Post clip" })).toBeNull();
});

it("deletes the picked copy of a video that is too long", async () => {
  const { phone, media } = createClipPhone();
  const deleteTemporaryFile = jest.spyOn(phone.services.media, "deleteTemporaryFile");
  media.setState({ video: { uri: "file:///long.mov", durationMs: 61_000 } });
  await openTrick(phone);

  await chooseVideo();

  await waitFor(() => expect(deleteTemporaryFile).toHaveBeenCalledWith("file:///long.mov"));
});

it("deletes the picked copy when the rider leaves without posting", async () => {
  const { phone } = createClipPhone();
  const deleteTemporaryFile = jest.spyOn(phone.services.media, "deleteTemporaryFile");
  const { navigation } = await openTrick(phone);
  await chooseVideo();
  await screen.findByLabelText("Post clip");

  act(() => navigation.goBack());

  expect(deleteTemporaryFile).toHaveBeenCalledWith("file:///cache/picked.mov");
});

it("leads from the free limit to the rider's clips", async () => {
  const clips = Array.from({ length: 10 }, (_, index) => buildClip({ id: `clip-${index}` }));
  const { navigation, userId } = await openTrick(createClipPhone(clips).phone);
  await pressLabel("Add clip");
  await pressLabel("Not now");

  await pressLabel("See your clips");

  expect(navigation.getCurrentRoute()).toMatchObject({ name: "ClipGallery", params: { userId } });
});

it("offers the membership at the free limit", async () => {
  const clips = Array.from({ length: 10 }, (_, index) => buildClip({ id: `clip-${index}` }));
  await openTrick(createClipPhone(clips).phone);

  await pressLabel("Add clip");

  await screen.findByText(/Members post as many as they like/);
  await pressLabel("Not now");
});
