import { expect, it, jest } from "@jest/globals";
import { act, screen, waitFor, within } from "@testing-library/react-native";

import { buildMark, buildPaidProfile, buildProfile } from "../../../test/builders";
import { OTHER_RIDER_ID, serveClips } from "../../../test/clips";
import { pressButton } from "../../../test/interactions";
import { createTestPhone, type RiderData } from "../../../test/phone";
import { renderApp } from "../../../test/renderApp";

async function openOwnProfile(data: RiderData = {}) {
  const phone = createTestPhone(data);
  serveClips(phone);
  const app = await renderApp(phone);
  await pressButton("Profile");
  return app;
}

async function openOtherProfile() {
  const phone = createTestPhone();
  serveClips(phone);
  phone.api.handle("GET /riders/{userId}", () => ({
    id: OTHER_RIDER_ID,
    displayName: "Noa",
    avatarUrl: null,
    sports: ["kite"],
    isMember: false,
    points: 160,
    cards: [
      { trickId: "kite-back-roll", state: "landed" },
      { trickId: "kite-from-a-later-release", state: "landed" },
      { trickId: "kite-front-roll", state: "mastered" },
    ],
  }));
  const app = await renderApp(phone);
  await app.navigate("Profile", { userId: OTHER_RIDER_ID });
  await screen.findByRole("heading", { name: "Noa" });
  return app;
}

it.each([
  ["Spots", "Spots"],
  ["Watch", "WatchPairing"],
  ["Membership", "Subscription"],
  ["Settings", "Settings"],
])("opens %s", async (label, routeName) => {
  const { navigation } = await openOwnProfile();

  await pressButton(label);

  expect(navigation.getCurrentRoute()?.name).toBe(routeName);
});

it("shows the rider's cards and member badge", async () => {
  await openOwnProfile({ profile: buildPaidProfile(), marks: [buildMark("kite-back-roll")] });

  expect(await screen.findByLabelText("Cards 1")).toBeOnTheScreen();
  expect(screen.getByText("Member")).toBeOnTheScreen();
});

it("pulls the changed profile after a photo upload", async () => {
  const { api, userId } = await openOwnProfile();
  const profile = buildProfile({ avatarUrl: "/media/avatars/new?signature=a" });
  api.handle("GET /me", () => profile);
  api.handle("PUT /me/avatar", () =>
    api.publishChanges({ kind: "profile", id: userId, data: profile }),
  );

  await pressButton("Change profile photo");
  await pressButton("Choose a photo");

  await waitFor(() => expect(screen.queryByText("Profile photo")).toBeNull());
  await pressButton("Change profile photo");
  await screen.findByRole("button", { name: "Remove photo" });
});

it("uploads a photo in a foreground session, which fails without a connection", async () => {
  const { services } = await openOwnProfile();
  const uploadFile = jest.spyOn(services.media, "uploadFile");

  await pressButton("Change profile photo");
  await pressButton("Choose a photo");

  await waitFor(() => expect(uploadFile.mock.lastCall?.[1].sessionType).toBe("foreground"));
});

it("says why a photo was not saved", async () => {
  const { controls } = await openOwnProfile();
  act(() => controls.network.setConnected(false));

  await pressButton("Change profile photo");
  await pressButton("Choose a photo");

  expect(await screen.findByRole("alert")).toHaveTextContent(/connection/);
});

it("shows another rider's level without the owner's controls", async () => {
  await openOtherProfile();

  expect(screen.getByLabelText("Level 4")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Change profile photo" })).toBeNull();
});

it("ranks gold first among the known tricks of a band", async () => {
  await openOtherProfile();

  const cards = within(screen.getByTestId("best-cards")).getAllByRole("button");

  expect(cards).toHaveLength(2);
  expect(cards[0]).toHaveAccessibleName(/Front roll/);
});

it("blocks another rider", async () => {
  const { api } = await openOtherProfile();
  api.handle("PUT /blocks/{userId}", () =>
    api.handle("GET /blocks", () => ({
      riders: [{ userId: OTHER_RIDER_ID, displayName: "Noa", avatarUrl: null }],
    })),
  );

  await pressButton("More options");
  await pressButton("Block rider");
  await pressButton("Block");

  await screen.findByText(/You blocked Noa/);
});

it("says that a deleted rider has left", async () => {
  const app = await renderApp();

  await app.navigate("Profile", { userId: OTHER_RIDER_ID });

  await screen.findByText("This rider has left");
});
