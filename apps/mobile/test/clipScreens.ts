import { expect } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { CLIP_TRICK_ID, type ClipServer, serveClips } from "./clips";
import { createTestPhone, type TestPhone } from "./phone";
import { type RenderedApp, renderApp } from "./renderApp";

export const OWN_TILE_LABEL = "Play Back roll by Me";

type ClipPhone = {
  phone: TestPhone;
  server: ClipServer;
  media: TestPhone["controls"]["media"]["store"];
};

export function createClipPhone(clips: ClipServer["clips"] = []): ClipPhone {
  const phone = createTestPhone();
  return { phone, server: serveClips(phone, clips), media: phone.controls.media.store };
}

/** A query by role takes seconds on the large tree of Trick detail. */
export async function pressLabel(label: string): Promise<void> {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(element));
}

export async function openTrick(phone: TestPhone): Promise<RenderedApp> {
  const app = await renderApp(phone);
  await app.navigate("TrickDetail", { trickId: CLIP_TRICK_ID });
  return app;
}

export async function chooseVideo(): Promise<void> {
  await pressLabel("Add clip");
  await pressLabel("Choose a video");
}

export async function postClip(): Promise<void> {
  await chooseVideo();
  await pressLabel("Post clip");
}

export function waitUntilNothingIsStaged({ controls, userId }: TestPhone): Promise<void> {
  return waitFor(() => expect(controls.staging.listFileNames(userId)).toEqual([]));
}
