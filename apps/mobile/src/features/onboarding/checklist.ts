import { getSet, getSportTricks, searchTricks } from "@spindrift/catalog";
import { compareBands, isTrickOpen, type Sport, type Trick } from "@spindrift/domain";

/** A section's `title` is null for the ticked tricks above the Grom band. */
export type ChecklistItem =
  | { kind: "section"; key: string; title: string | null; tricks: Trick[] }
  | { kind: "trick"; key: string; trick: Trick };

type ChecklistOptions = {
  sport: Sport;
  query: string;
  tickedIds: ReadonlySet<string>;
  isPaid: boolean;
};

function createTrickItem(trick: Trick): ChecklistItem {
  return { kind: "trick", key: trick.id, trick };
}

function createSection(key: string, title: string | null, tricks: Trick[]): ChecklistItem[] {
  if (tricks.length === 0) return [];
  return [
    { kind: "section", key: `section-${key}`, title, tricks },
    ...tricks.map(createTrickItem),
  ];
}

/** With a `query`, its matches in every band. Otherwise the ticked harder tricks, then the Grom sets. */
export function buildChecklist({
  sport,
  query,
  tickedIds,
  isPaid,
}: ChecklistOptions): ChecklistItem[] {
  const tricks = getSportTricks(sport)
    .filter((trick) => isTrickOpen(trick, isPaid))
    .sort(compareBands);
  if (query.trim() !== "") return searchTricks(query, tricks).map(createTrickItem);

  const gromTricks = tricks.filter(({ band }) => band === "grom");
  const harderTricks = tricks.filter(({ id, band }) => band !== "grom" && tickedIds.has(id));
  const setIds = [...new Set(gromTricks.map(({ setId }) => setId))];
  return [
    ...createSection("harder", null, harderTricks.reverse()),
    ...setIds.flatMap((setId) =>
      createSection(
        setId,
        getSet(setId).name,
        gromTricks.filter((trick) => trick.setId === setId),
      ),
    ),
  ];
}
