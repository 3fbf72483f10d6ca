import { expect, it } from "@jest/globals";
import { allTricks, getSportTricks } from "@spindrift/catalog";
import { SPORTS } from "@spindrift/domain";

import { buildProfile } from "../../../test/builders";
import { buildChecklist } from "./checklist";
import { listTickedTricks } from "./completeOnboarding";
import { createDraft } from "./draft";

function listTricks(options) {
  return buildChecklist({
    sport: "kite",
    query: "",
    tickedIds: new Set(),
    isPaid: false,
    ...options,
  }).flatMap((item) => (item.kind === "trick" ? [item.trick] : []));
}

it.each(SPORTS)("opens on the Grom tricks of %s", (sport) => {
  const expected = getSportTricks(sport).filter(
    ({ band, earlyAccess }) => band === "grom" && !earlyAccess,
  );
  expect(new Set(listTricks({ sport }))).toEqual(new Set(expected));
});

it("searches every band", () => {
  expect(listTricks({ query: "megaloop" })[0]).toMatchObject({ id: "kite-megaloop", band: "pro" });
});

it("lists a ticked harder trick first, so that it can be unticked", () => {
  expect(listTricks({ tickedIds: new Set(["kite-megaloop"]) })[0]!.id).toBe("kite-megaloop");
});

it("hides early-access tricks from a free rider", () => {
  const trick = allTricks.find(({ earlyAccess }) => earlyAccess)!;
  expect(listTricks({ sport: trick.sport, query: trick.name })).not.toContain(trick);
});

it("drops the ticks of a deselected sport", () => {
  const draft = {
    ...createDraft(buildProfile({ sports: ["surf"] }), "spot-1"),
    trickIds: ["kite-back-roll", "surf-pop-up"],
  };
  expect(listTickedTricks(draft).map(({ id }) => id)).toEqual(["surf-pop-up"]);
});
