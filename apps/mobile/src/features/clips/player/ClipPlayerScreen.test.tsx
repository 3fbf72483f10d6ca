import { describe, expect, it } from "@jest/globals";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  createClipPhone,
  OWN_TILE_LABEL,
  openTrick,
  pressLabel,
} from "../../../../test/clipScreens";
import { buildClip } from "../../../../test/clips";
import { renderApp } from "../../../../test/renderApp";

it("plays a clip from its poster", async () => {
  await openTrick(createClipPhone([buildClip()]).phone);

  await pressLabel("Play Back roll by Noa");

  expect(await screen.findByTestId("video-player")).toHaveProp(
    "aria-valuetext",
    "http://api.test/media/videos/clip-1?signature=a",
  );
});

it("stops a clip that is hidden while it plays", async () => {
  const { phone, server } = createClipPhone([buildClip()]);
  await openTrick(phone);
  await pressLabel("Play Back roll by Noa");
  await screen.findByTestId("video-player");

  server.clips = [];

  await screen.findByText("This clip isn’t available");
  expect(screen.queryByTestId("video-player")).toBeNull();
});

it("deletes the rider's own clip from the list", async () => {
  const { phone, server } = createClipPhone();
  server.clips = [buildClip({ userId: phone.userId, displayName: "Me" })];
  await openTrick(phone);
  await pressLabel(OWN_TILE_LABEL);

  await pressLabel("Delete clip");
  await pressLabel("Delete");

  await screen.findByText("No clips yet");
});

it("reports another rider's clip", async () => {
  const { api } = await openTrick(createClipPhone([buildClip()]).phone);
  await pressLabel("Play Back roll by Noa");

  await pressLabel("More options");
  fireEvent.press(screen.getByText("Report clip"));
  fireEvent.press(screen.getByRole("radio", { name: /Spam/ }));
  await pressLabel("Report");

  await waitFor(() =>
    expect(api.listRequests("POST /reports")[0]?.body).toMatchObject({
      targetType: "clip",
      targetId: "clip-1",
    }),
  );
});

describe("after the server has signed a new URL", () => {
  async function playWithRenewedUrl() {
    const { phone, server } = createClipPhone([buildClip()]);
    const app = await renderApp(phone);
    await app.navigate("ClipPlayer", { clipId: "clip-1" });
    await screen.findByTestId("video-player");
    server.clips = [
      buildClip({ videoUrl: "/media/videos/clip-1?signature=b", displayName: "Kai" }),
    ];
    await screen.findByLabelText("Clip by Kai");
  }

  function failPlayback() {
    fireEvent(screen.getByTestId("video-player"), "statusChange", "failed");
  }

  const getPlayingUrl = () => screen.getByTestId("video-player").props["aria-valuetext"];

  it("keeps playing from the old URL", async () => {
    await playWithRenewedUrl();

    expect(getPlayingUrl()).toMatch(/signature=a$/);
  });

  it("switches to the new URL when the old one fails", async () => {
    await playWithRenewedUrl();

    failPlayback();

    expect(getPlayingUrl()).toMatch(/signature=b$/);
  });

  it("shows the failure when the new URL fails too", async () => {
    await playWithRenewedUrl();
    failPlayback();

    failPlayback();

    expect(screen.getByText("This clip couldn’t be played.")).toBeOnTheScreen();
  });
});
