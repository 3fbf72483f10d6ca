import { describe, expect, it, jest } from "@jest/globals";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildMark } from "../../../test/builders";
import { buildClip, CLIP_TRICK_ID, serveClips } from "../../../test/clips";
import { createErrorResponse } from "../../../test/fakeApi";
import { createTestPhone, type TestPhone } from "../../../test/phone";
import { renderApp } from "../../../test/renderApp";
import { eraseAccount } from "../../account/eraseAccount";
import { markTricksLanded } from "../../repositories/bag";

const OWN_TILE_LABEL = "Play Back roll by Me";

// A query by role takes seconds on the large tree of Trick detail.
async function pressButton(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function openTrick(phone: TestPhone) {
  const app = await renderApp(phone);
  await app.navigate("TrickDetail", { trickId: CLIP_TRICK_ID });
  return app;
}

async function chooseVideo() {
  await pressButton("Add clip");
  await pressButton("Choose a video");
}

async function postClip() {
  await chooseVideo();
  await pressButton("Post clip");
}

function createClipPhone(clips: Parameters<typeof serveClips>[1] = []) {
  const phone = createTestPhone();
  return { phone, server: serveClips(phone, clips), media: phone.controls.media.store };
}

function waitUntilNothingIsStaged({ controls, userId }: TestPhone) {
  return waitFor(() => expect(controls.staging.listFileNames(userId)).toEqual([]));
}

describe("adding a clip", () => {
  it("says that a clip is public before it is posted", async () => {
    await openTrick(createClipPhone().phone);

    await chooseVideo();

    expect(screen.getByText(/Clips are public/)).toBeOnTheScreen();
  });

  it("shows the clip on the trick and deletes its staged files", async () => {
    const { phone } = createClipPhone();
    await openTrick(phone);

    await postClip();

    await screen.findByLabelText(OWN_TILE_LABEL);
    await waitUntilNothingIsStaged(phone);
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

  it("offers the membership at the free limit", async () => {
    const clips = Array.from({ length: 10 }, (_, index) => buildClip({ id: `clip-${index}` }));
    await openTrick(createClipPhone(clips).phone);

    await pressButton("Add clip");

    await screen.findByText(/Members post as many as they like/);
    await pressButton("Not now");
  });

  it("compresses nothing when the server refuses the slot", async () => {
    const { phone, media } = createClipPhone();
    phone.api.handle("POST /clips", () => createErrorResponse(403, "free_limit_reached"));
    await openTrick(phone);

    await postClip();

    await pressButton("Not now");
    expect(media.getState().bitRates).toEqual([]);
  });

  it("posts a refused clip when it is retried", async () => {
    const { phone } = createClipPhone();
    phone.api.handle("POST /clips", () => createErrorResponse(403, "free_limit_reached"));
    await openTrick(phone);
    await postClip();
    await pressButton("Not now");
    serveClips(phone);

    await pressButton("Retry upload");

    await screen.findByLabelText(OWN_TILE_LABEL);
  });

  it("lowers the bit rate until the file is within 50 MB", async () => {
    const { phone, media } = createClipPhone();
    media.setState({ compressedSizes: [50_000_001, 50_000_000] });
    await openTrick(phone);

    await postClip();

    await screen.findByLabelText(OWN_TILE_LABEL);
    expect(media.getState().bitRates).toEqual([5_000_000, 3_000_000]);
  });

  it("does not upload a file that stays over 50 MB", async () => {
    const { phone, media } = createClipPhone();
    media.setState({ compressedSizes: [9e7, 8e7, 7e7] });
    await openTrick(phone);

    await postClip();

    await screen.findByText(/over 50 MB even when compressed/);
    expect(phone.api.listRequests("PUT /clips/{id}/video")).toEqual([]);
  });

  it("frees the slot of a clip that fails on the phone", async () => {
    const { phone, media } = createClipPhone();
    media.setState({ compressedSizes: [9e7, 8e7, 7e7] });
    await openTrick(phone);

    await postClip();

    await waitFor(() => expect(phone.api.listRequests("DELETE /clips/{id}")).toHaveLength(1));
  });

  it("says that a compression failed in the foreground", async () => {
    const { phone } = createClipPhone();
    jest.spyOn(phone.services.media, "compressVideo").mockRejectedValue(new Error("Disk is full."));
    jest.spyOn(phone.services.crashReporter, "reportError").mockImplementation(() => undefined);
    await openTrick(phone);

    await postClip();

    await screen.findByText(/couldn’t compress this video/);
  });

  it("repeats a compression that failed in the background", async () => {
    const { phone } = createClipPhone();
    jest.spyOn(phone.services.media, "compressVideo").mockImplementationOnce(async () => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
      throw new Error("The encoder was interrupted.");
    });
    await openTrick(phone);

    await postClip();

    await screen.findByLabelText(OWN_TILE_LABEL);
  });

  it("does not post again a clip that is deleted before the queue has seen it finish", async () => {
    const { phone, server } = createClipPhone();
    server.result = { status: "processing" };
    const app = await openTrick(phone);
    await postClip();
    await screen.findByText("Almost ready");
    const [{ id }] = phone.api.listRequests("POST /clips").map(({ body }) => body) as [
      { id: string },
    ];
    server.clips = [buildClip({ id, userId: phone.userId })];
    await app.navigate("ClipPlayer", { clipId: id });

    await pressButton("Delete clip");
    await pressButton("Delete");

    await waitUntilNothingIsStaged(phone);
    expect(phone.api.listRequests("PUT /clips/{id}/video")).toHaveLength(1);
  });

  it("shows the server's reason for a bad file", async () => {
    const { phone, server } = createClipPhone();
    server.result = { status: "failed", failureReason: "unsupported_format" };
    await openTrick(phone);

    await postClip();

    await screen.findByText(/isn’t a video we can play/);
  });

  it("repeats an interrupted upload without compressing again", async () => {
    const { phone, media } = createClipPhone();
    phone.api.handle("PUT /clips/{id}/video", () => createErrorResponse(503, "unavailable"));
    await openTrick(phone);
    await postClip();
    await screen.findByText(/Upload interrupted/);

    serveClips(phone);

    await screen.findByLabelText(OWN_TILE_LABEL);
    expect(media.getState().bitRates).toHaveLength(1);
  });

  it("uploads after a restart what was posted offline", async () => {
    const { phone } = createClipPhone();
    await openTrick(phone);
    act(() => phone.controls.network.setConnected(false));
    await postClip();
    await screen.findByText("Waiting for a connection");
    screen.unmount();

    await openTrick(phone.restart());

    await screen.findByLabelText(OWN_TILE_LABEL);
  });
});

describe("during an upload", () => {
  async function startStalledUpload() {
    const { phone, media } = createClipPhone();
    media.setState({ isUploadStalled: true });
    const app = await openTrick(phone);
    await postClip();
    await screen.findByText("Uploading · 40%");
    return app;
  }

  it("cancelling frees the slot and the files", async () => {
    const app = await startStalledUpload();

    await pressButton("Cancel upload");
    await pressButton("Stop upload");

    await waitUntilNothingIsStaged(app);
    await waitFor(() => expect(app.api.listRequests("DELETE /clips/{id}")).toHaveLength(1));
    expect(app.api.listRequests("PUT /clips/{id}/video")).toEqual([]);
  });

  it("the outbox keeps syncing", async () => {
    const app = await startStalledUpload();

    await act(() => markTricksLanded(app.database, [buildMark(CLIP_TRICK_ID)]));

    await waitFor(() => expect(app.api.listRequests("PUT /marks/{trickId}")).toHaveLength(1));
  });

  it("erasing the account deletes the staged files", async () => {
    const { controls, services, userId } = await startStalledUpload();
    screen.unmount();

    await eraseAccount(services, userId);

    expect(controls.staging.listFileNames(userId)).toEqual([]);
  });
});

describe("watching clips", () => {
  it("plays a clip from its poster", async () => {
    await openTrick(createClipPhone([buildClip()]).phone);

    await pressButton("Play Back roll by Noa");

    expect(await screen.findByTestId("video-player")).toHaveProp(
      "aria-valuetext",
      "http://api.test/media/videos/clip-1?signature=a",
    );
  });

  it("stops a clip that is hidden while it plays", async () => {
    const { phone, server } = createClipPhone([buildClip()]);
    await openTrick(phone);
    await pressButton("Play Back roll by Noa");
    await screen.findByTestId("video-player");

    server.clips = [];

    await screen.findByText("This clip isn’t available");
    expect(screen.queryByTestId("video-player")).toBeNull();
  });

  it("deletes the rider's own clip from the list", async () => {
    const { phone, server } = createClipPhone();
    server.clips = [buildClip({ userId: phone.userId, displayName: "Me" })];
    await openTrick(phone);
    await pressButton(OWN_TILE_LABEL);

    await pressButton("Delete clip");
    await pressButton("Delete");

    await screen.findByText("No clips yet");
  });

  it("reports another rider's clip", async () => {
    const { api } = await openTrick(createClipPhone([buildClip()]).phone);
    await pressButton("Play Back roll by Noa");

    await pressButton("More options");
    fireEvent.press(screen.getByText("Report clip"));
    fireEvent.press(screen.getByRole("radio", { name: /Spam/ }));
    await pressButton("Report");

    await waitFor(() =>
      expect(api.listRequests("POST /reports")[0]?.body).toMatchObject({
        targetType: "clip",
        targetId: "clip-1",
      }),
    );
  });

  it("loads the gallery's next page", async () => {
    const { phone } = createClipPhone();
    phone.api.handle("GET /tricks/{trickId}/clips", ({ query }) =>
      query.get("cursor") === "7"
        ? { clips: [buildClip({ id: "older", displayName: "Kai" })], nextCursor: null }
        : { clips: [buildClip()], nextCursor: 7 },
    );
    const app = await renderApp(phone);

    await app.navigate("ClipGallery", { trickId: CLIP_TRICK_ID });

    await screen.findByRole("button", { name: "Play Back roll by Kai" });
  });
});
