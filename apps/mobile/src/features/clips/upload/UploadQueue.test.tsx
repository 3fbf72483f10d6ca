import { describe, expect, it, jest } from "@jest/globals";
import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";

import { buildMark } from "../../../../test/builders";
import {
  createClipPhone,
  OWN_TILE_LABEL,
  openTrick,
  postClip,
  pressLabel,
  waitUntilNothingIsStaged,
} from "../../../../test/clipScreens";
import { buildClip, CLIP_TRICK_ID, serveClips } from "../../../../test/clips";
import { createErrorResponse } from "../../../../test/fakeApi";
import { eraseAccount } from "../../../account/eraseAccount";
import { markTricksLanded } from "../../../repositories/bag";

describe("posting a clip", () => {
  it("shows the clip on the trick and deletes its staged files", async () => {
    const { phone } = createClipPhone();
    await openTrick(phone);

    await postClip();

    await screen.findByLabelText(OWN_TILE_LABEL);
    await waitUntilNothingIsStaged(phone);
  });

  it("compresses nothing when the server refuses the slot", async () => {
    const { phone, media } = createClipPhone();
    phone.api.handle("POST /clips", () => createErrorResponse(403, "free_limit_reached"));
    await openTrick(phone);

    await postClip();

    await pressLabel("Not now");
    expect(media.getState().bitRates).toEqual([]);
  });

  it("posts a refused clip when it is retried", async () => {
    const { phone } = createClipPhone();
    phone.api.handle("POST /clips", () => createErrorResponse(403, "free_limit_reached"));
    await openTrick(phone);
    await postClip();
    await pressLabel("Not now");
    serveClips(phone);

    await pressLabel("Retry upload");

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

    await pressLabel("Delete clip");
    await pressLabel("Delete");

    await waitUntilNothingIsStaged(phone);
    expect(phone.api.listRequests("PUT /clips/{id}/video")).toHaveLength(1);
  });

  it("does not post again a clip that the rider's other phone has deleted", async () => {
    const { phone, server } = createClipPhone();
    server.result = { status: "deleted" };
    await openTrick(phone);

    await postClip();

    await screen.findByText(/has since been deleted or hidden/);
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

    await pressLabel("Cancel upload");
    await pressLabel("Stop upload");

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
