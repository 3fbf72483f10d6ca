import { generatePlan, type Plan, type PlanInput, type Sport } from "@spindrift/domain";
import { useState } from "react";

type TrickList = {
  sport: Sport;
  trickIds: string[];
  /** Every trick that was suggested so far, so that the next suggestion differs. */
  shownIds: string[];
  isFilledUp: boolean;
  isEdited: boolean;
};

export type PlanForm = TrickList & {
  name: string;
  /** True when leaving would lose something that the rider entered. */
  hasChanges: boolean;
  setName: (name: string) => void;
  setTrickIds: (trickIds: string[]) => void;
  selectSport: (sport: Sport) => void;
  /** Returns false when no other tricks qualify. */
  regenerateTricks: () => boolean;
};

type PlanFormOptions = {
  savedPlan: Plan | undefined;
  initialSport: Sport;
  getInput: (sport: Sport) => PlanInput;
};

function createSavedList({ sport, trickIds }: Plan): TrickList {
  return { sport, trickIds, shownIds: trickIds, isFilledUp: false, isEdited: false };
}

export function usePlanForm({ savedPlan, initialSport, getInput }: PlanFormOptions): PlanForm {
  function suggestTricks(sport: Sport, shownIds: string[] = []): TrickList {
    const { items, isFilledUp } = generatePlan({ ...getInput(sport), shownIds: new Set(shownIds) });
    const trickIds = items.map(({ trick }) => trick.id);
    return { sport, trickIds, shownIds: [...shownIds, ...trickIds], isFilledUp, isEdited: false };
  }

  const [name, setName] = useState(savedPlan?.name ?? "");
  const [list, setList] = useState(() =>
    savedPlan ? createSavedList(savedPlan) : suggestTricks(initialSport),
  );
  const isDifferentFrom = (plan: Plan): boolean =>
    name !== plan.name || list.trickIds.join() !== plan.trickIds.join();

  // Another screen or phone can change the plan while it is open. An unedited form follows it.
  const [previousPlan, setPreviousPlan] = useState(savedPlan);
  if (savedPlan !== previousPlan) {
    setPreviousPlan(savedPlan);
    if (savedPlan && previousPlan && !isDifferentFrom(previousPlan)) {
      setName(savedPlan.name);
      setList(createSavedList(savedPlan));
    }
  }

  function regenerateTricks(): boolean {
    // Once every trick has been shown, only the current ones are avoided.
    const nextList = [list.shownIds, list.trickIds]
      .map((shownIds) => suggestTricks(list.sport, shownIds))
      .find(({ trickIds }) => trickIds.join() !== list.trickIds.join());
    if (nextList) setList(nextList);
    return nextList !== undefined;
  }

  return {
    ...list,
    name,
    hasChanges: savedPlan ? isDifferentFrom(savedPlan) : name !== "" || list.isEdited,
    setName,
    setTrickIds: (trickIds) => setList({ ...list, trickIds, isFilledUp: false, isEdited: true }),
    selectSport: (sport) => sport !== list.sport && setList(suggestTricks(sport)),
    regenerateTricks,
  };
}
