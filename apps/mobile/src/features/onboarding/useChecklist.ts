import { findTrick } from "@spindrift/catalog";
import {
  BAND_POINTS,
  computeLevel,
  findMissingPrerequisites,
  type Sport,
  type Trick,
} from "@spindrift/domain";
import { useMemo, useState } from "react";

import { useIsPaid } from "../../hooks/useIsPaid";
import { useServices } from "../../services/ServicesContext";
import { buildChecklist, type ChecklistItem } from "./checklist";
import { listTickedTricks } from "./completeOnboarding";
import { useDraft } from "./DraftContext";

type Checklist = {
  sport: Sport;
  nextSport: Sport | undefined;
  query: string;
  items: ChecklistItem[];
  tickedIds: ReadonlySet<string>;
  level: number;
  /** The trick ticked last, while some of its prerequisites are not ticked. */
  offer: { trick: Trick; prerequisites: Trick[] } | null;
  selectSport: (sport: Sport) => void;
  setQuery: (query: string) => void;
  setTicked: (tricks: Trick[], isTicked: boolean) => void;
};

export function useChecklist(): Checklist {
  const { haptics } = useServices();
  const isPaid = useIsPaid();
  const { draft, updateDraft } = useDraft();
  const [sportIndex, setSportIndex] = useState(0);
  const [query, setQuery] = useState("");
  const [lastTicked, setLastTicked] = useState<Trick>();

  const sport = draft.sports[sportIndex] ?? "kite";
  const tickedTricks = useMemo(() => listTickedTricks(draft), [draft]);
  const tickedIds = useMemo(() => new Set(tickedTricks.map(({ id }) => id)), [tickedTricks]);
  const items = useMemo(
    () => buildChecklist({ sport, query, tickedIds, isPaid }),
    [sport, query, tickedIds, isPaid],
  );
  const prerequisites = lastTicked
    ? findMissingPrerequisites(lastTicked, tickedIds, findTrick)
    : [];

  function setTicked(tricks: Trick[], isTicked: boolean): void {
    const ids = tricks.map(({ id }) => id);
    const otherIds = draft.trickIds.filter((id) => !ids.includes(id));
    haptics.play("selection");
    updateDraft({ trickIds: isTicked ? [...otherIds, ...ids] : otherIds });
    setLastTicked(isTicked ? tricks.at(-1) : undefined);
  }

  function selectSport(nextSport: Sport): void {
    setSportIndex(draft.sports.indexOf(nextSport));
    setQuery("");
    setLastTicked(undefined);
  }

  return {
    sport,
    nextSport: draft.sports[sportIndex + 1],
    query,
    items,
    tickedIds,
    level: computeLevel(tickedTricks.reduce((points, { band }) => points + BAND_POINTS[band], 0)),
    offer: lastTicked && prerequisites.length > 0 ? { trick: lastTicked, prerequisites } : null,
    selectSport,
    setQuery,
    setTicked,
  };
}
