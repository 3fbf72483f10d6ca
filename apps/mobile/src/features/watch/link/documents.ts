import { getDecks, getSportTricks } from "@spindrift/catalog";
import { type Bag, type Goal, isTrickOpen, rankUpNext, type Sport } from "@spindrift/domain";
import {
  computeRevision,
  type PhoneMessage,
  type WatchPlan,
  type WatchRider,
} from "@spindrift/watch-protocol";

import type { Profile } from "../../../api/types";

/** Per sport. With one key, each further trick costs the rider a click on the way to Undo. */
const UP_NEXT_COUNT = 5;

export type WatchDocuments = {
  catalogMessage: Extract<PhoneMessage, { type: "putCatalog" }>;
  riderMessage: Extract<PhoneMessage, { type: "putRider" }>;
};

export function buildCatalogMessage(
  sports: Sport[],
  isPaid: boolean,
): WatchDocuments["catalogMessage"] {
  const groups = sports.flatMap(getDecks).flatMap((deck) => [deck, ...deck.sets]);
  const catalog = {
    tricks: sports
      .flatMap(getSportTricks)
      .filter((trick) => isTrickOpen(trick, isPaid))
      .map(({ id, sport, deckId, setId, name, band, nextIds }) => ({
        id,
        sport,
        deckId,
        setId,
        name,
        band,
        nextIds,
      })),
    groupNames: Object.fromEntries(groups.map(({ id, name }) => [id, name])),
  };
  return { type: "putCatalog", revision: computeRevision(catalog), catalog };
}

type RiderInput = {
  profile: Profile;
  isPaid: boolean;
  bag: Bag;
  goals: Goal[];
  plans: WatchPlan[];
};

export function buildRiderMessage(input: RiderInput): WatchDocuments["riderMessage"] {
  const { profile, isPaid, bag, goals, plans } = input;
  const upNextIds = profile.sports.flatMap((sport) => {
    const goalTrickId = goals.find((goal) => goal.sport === sport)?.trickId;
    return rankUpNext({ tricks: getSportTricks(sport), bag, goalTrickId, isPaid })
      .slice(0, UP_NEXT_COUNT)
      .map(({ id }) => id);
  });
  const rider: WatchRider = {
    paidUntil: profile.paidUntil,
    units: profile.units,
    sports: profile.sports,
    bag: [...bag.values()],
    plans,
    upNextIds,
  };
  return { type: "putRider", revision: computeRevision(rider), rider };
}
