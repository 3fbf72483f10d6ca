import type { Bag, Suggestion } from "@spindrift/domain";
import type { WatchTrick } from "@spindrift/watch-protocol";

import { translate } from "../i18n/i18n";
import type { WatchData } from "../library/WatchData";
import { LIVE_SCREEN, type Option, type Screen } from "./screen";

export function describeLandCount(trickId: string, bag: Bag): string {
  const entry = bag.get(trickId);
  if (!entry) return translate("trick.notLanded");
  return entry.landCount === 0
    ? translate("trick.inBag")
    : translate("trick.landCount", { count: entry.landCount });
}

export function describeSuggestionKind({ kind }: Suggestion): string {
  return translate(kind === "next" ? "suggestion.next" : "suggestion.reset");
}

function createTrickOption(trick: WatchTrick, bag: Bag): Option {
  return {
    id: trick.id,
    label: trick.name,
    heading: translate("trick.heading", {
      sport: translate(`sport.${trick.sport}`),
      band: translate(`band.${trick.band}`),
    }),
    detail: describeLandCount(trick.id, bag),
    action: { type: "select", trickId: trick.id },
  };
}

export function createLinkOption(id: string, label: string, screen: Screen): Option {
  return { id, label, action: { type: "show", screen } };
}

function createBackOption(screen: Screen): Option {
  return createLinkOption("back", translate("back"), screen);
}

function listShortlistOptions(data: WatchData): Option[] {
  const suggestion = data.findSuggestion();
  const shortlistIds = data.sessions.findRecording()?.shortlistIds ?? [];
  const bag = data.getBag();
  const trickIds = new Set(suggestion ? [suggestion.trickId, ...shortlistIds] : shortlistIds);
  return [...trickIds].flatMap((trickId) => {
    const trick = data.findTrick(trickId);
    if (!trick) return [];
    const option = createTrickOption(trick, bag);
    const isSuggested = trickId === suggestion?.trickId;
    return [isSuggested ? { ...option, heading: describeSuggestionKind(suggestion) } : option];
  });
}

function listUndoOptions(data: WatchData): Option[] {
  const attempt = data.sessions.findRecording()?.attempts.at(-1);
  if (!attempt) return [];
  return [
    {
      id: "undo",
      label: translate("menu.undo"),
      heading: translate(`result.${attempt.result}`),
      detail: data.findTrick(attempt.trickId)?.name,
      action: { type: "undo" },
    },
  ];
}

export function listMenuOptions(data: WatchData): Option[] {
  return [
    ...listShortlistOptions(data),
    createLinkOption("allTricks", translate("menu.allTricks"), { name: "decks" }),
    ...listUndoOptions(data),
    { ...createLinkOption("end", translate("menu.end"), { name: "end" }), isDestructive: true },
    createLinkOption("back", translate("menu.keepRiding"), LIVE_SCREEN),
  ];
}

function listSessionTricks(data: WatchData): WatchTrick[] {
  return data.listTricks(data.sessions.findRecording()?.sport);
}

function listGroupOptions(
  data: WatchData,
  groupIds: string[],
  getScreen: (groupId: string) => Screen,
): Option[] {
  const { groupNames } = data.library.getCatalog();
  return [...new Set(groupIds)].map((id) => ({
    ...createLinkOption(id, groupNames[id] ?? "", getScreen(id)),
    detail: translate("menu.trickCount", {
      count: groupIds.filter((other) => other === id).length,
    }),
  }));
}

export function listDeckOptions(data: WatchData): Option[] {
  const deckIds = listSessionTricks(data).map(({ deckId }) => deckId);
  return [
    ...listGroupOptions(data, deckIds, (deckId) => ({ name: "sets", deckId })),
    createBackOption({ name: "menu" }),
  ];
}

export function listSetOptions(data: WatchData, deckId: string): Option[] {
  const setIds = listSessionTricks(data)
    .filter((trick) => trick.deckId === deckId)
    .map(({ setId }) => setId);
  return [
    ...listGroupOptions(data, setIds, (setId) => ({ name: "tricks", deckId, setId })),
    createBackOption({ name: "decks" }),
  ];
}

export function listTrickOptions(data: WatchData, deckId: string, setId: string): Option[] {
  const bag = data.getBag();
  const tricks = listSessionTricks(data).filter((trick) => trick.setId === setId);
  return [
    ...tricks.map((trick) => createTrickOption(trick, bag)),
    createBackOption({ name: "sets", deckId }),
  ];
}
