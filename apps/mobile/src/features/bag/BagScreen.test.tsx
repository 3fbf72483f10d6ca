import { describe, expect, it } from "@jest/globals";
import { allTricks } from "@spindrift/catalog";
import { SPORTS } from "@spindrift/domain";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import {
  buildAttempt,
  buildMark,
  buildProfile,
  buildSession,
  buildSpot,
} from "../../../test/builders";
import { pressButton } from "../../../test/interactions";
import type { RiderData } from "../../../test/phone";
import { renderApp } from "../../../test/renderApp";

const marks = [
  buildMark("kite-kgb", { markedAt: 1000 }),
  buildMark("wake-tantrum", { markedAt: 2000 }),
  buildMark("kite-water-start", { markedAt: 3000 }),
];
const profile = buildProfile({ sports: ["kite", "wake"] });

async function openBag(data: RiderData) {
  const app = await renderApp(data);
  await app.navigate("Tabs", { screen: "Bag" });
  await screen.findByText("Your bag");
  return app;
}

function listCardLabels() {
  return screen
    .queryAllByTestId("bag-card")
    .map((cell) => within(cell).getByRole("button").props.accessibilityLabel)
    .sort();
}

describe("the bag", () => {
  it("offers a first step when it is empty", async () => {
    await openBag({});

    expect(screen.getByRole("button", { name: "Find a trick" })).toBeOnTheScreen();
  });

  it("filters by sport", async () => {
    await openBag({ profile, marks });

    await pressButton("Wake 1");

    expect(listCardLabels()).toEqual(["Tantrum, Landed"]);
  });

  it("filters by band", async () => {
    await openBag({ profile, marks });

    await pressButton("Filter and sort");
    fireEvent.press(screen.getByRole("checkbox", { name: "Grom" }));
    await pressButton("Show 1 card");

    expect(listCardLabels()).toEqual(["Water start, Landed"]);
  });

  it("returns to all cards from a filter without a match", async () => {
    await openBag({ profile, marks });
    await pressButton("Filter and sort");
    fireEvent(screen.getByLabelText("Gold cards only"), "valueChange", true);
    await pressButton("No cards");

    await pressButton("Show all cards");

    expect(listCardLabels()).toHaveLength(3);
  });

  it("hides a dropped sport's cards and keeps their points", async () => {
    await openBag({ profile: buildProfile({ sports: ["wake"] }), marks: [buildMark("kite-kgb")] });

    expect(listCardLabels()).toEqual([]);
    expect(screen.getByLabelText("Points 10")).toBeOnTheScreen();
  });

  it("shows a gold card after 10 landings in 3 sessions", async () => {
    const sessions = [buildSession(), buildSession(), buildSession()];
    const attempts = Array.from({ length: 10 }, (_, index) => buildAttempt(sessions[index % 3]!));

    await openBag({ sessions, attempts });

    expect(listCardLabels()).toEqual(["Back roll, Mastered"]);
  });

  it("mounts only the visible cards of a full bag and a small margin", async () => {
    Dimensions.set({ window: { width: 400, height: 900, scale: 1, fontScale: 1 } });
    await openBag({
      profile: buildProfile({ sports: [...SPORTS] }),
      marks: allTricks.map(({ id }) => buildMark(id)),
    });

    // The test window shows 9 rows of 3 cards.
    const mountedCount = (await screen.findAllByTestId("bag-card")).length;
    expect(screen.getByLabelText(`Cards ${allTricks.length}`)).toBeOnTheScreen();
    expect(mountedCount).toBeLessThanOrEqual(54);
  });
});

describe("the card viewer", () => {
  it("opens at the pressed card", async () => {
    await openBag({ profile, marks });

    await pressButton("Tantrum, Landed");

    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  });

  it("pages through the filtered cards only", async () => {
    await openBag({ profile, marks });
    await pressButton("Kite 2");

    await pressButton("KGB, Landed");

    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  });

  it("opens the trick of the card that the rider swiped to", async () => {
    const app = await openBag({ profile, marks });
    await pressButton("Tantrum, Landed");
    const size = { width: 400, height: 600 };
    fireEvent.scroll(screen.getByTestId("card-pager"), {
      nativeEvent: { contentOffset: { x: 0, y: 0 }, contentSize: size, layoutMeasurement: size },
    });

    await pressButton("View trick");

    expect(app.navigation.getCurrentRoute()?.params).toEqual({ trickId: "kite-water-start" });
  });
});

describe("the back of a card", () => {
  const spot = buildSpot();
  const conditions = {
    windKt: 18.4,
    gustKt: 22,
    windDir: 250,
    waveM: null,
    periodS: null,
    tideM: null,
  };

  async function flipCard(session: ReturnType<typeof buildSession>) {
    const attempts = (["bailed", "bailed", "landed"] as const).map((result, index) =>
      buildAttempt(session, { result, at: session.startedAt + index }),
    );
    await openBag({ spots: [spot], sessions: [session], attempts });
    await pressButton("Back roll, Landed");
    await pressButton("Flip card");
    await screen.findByLabelText(/^First landed/);
  }

  it("tells when, on which try, where and in what wind it was first landed", async () => {
    await flipCard(buildSession({ spotId: spot.id, conditions }));

    for (const label of [
      "First landed 16 May 2026",
      "On try 3",
      "Where Los Lances",
      "Wind 18 kt, gusts 22",
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it("dates the landing in the session's time zone", async () => {
    await flipCard(
      buildSession({ startedAt: Date.parse("2025-08-24T21:00Z"), timeZone: "Australia/Brisbane" }),
    );

    expect(screen.getByLabelText("First landed 25 Aug 2025")).toBeOnTheScreen();
  });

  it("says so when the history cannot be read", async () => {
    const app = await openBag({ marks: [buildMark("kite-back-roll")] });
    await app.database.write((transaction) => transaction.run("DROP TABLE attempts"));

    await pressButton("Back roll, Landed");
    await pressButton("Flip card");

    expect(await screen.findByText("This card’s history couldn’t be read.")).toBeOnTheScreen();
  });

  it("names no try for a session that was logged as tallies", async () => {
    await flipCard(buildSession({ source: "manual" }));

    expect(screen.queryByLabelText(/^On try/)).toBeNull();
  });
});
