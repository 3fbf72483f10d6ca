import { it } from "@jest/globals";
import { screen } from "@testing-library/react-native";

import { createClipPhone } from "../../../../test/clipScreens";
import { buildClip, CLIP_TRICK_ID } from "../../../../test/clips";
import { renderApp } from "../../../../test/renderApp";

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
