// Writes the list of tricks that the server embeds to validate trick ids and to score bags, and
// appends new trick ids to the list of released ids.
import { writeFileSync } from "node:fs";
import { resolve } from "node:path";

import { allTricks, getDeck } from "@spindrift/catalog";
import releasedIds from "@spindrift/catalog/released-ids.gen.json";
import { deckFiles } from "@spindrift/catalog/src/deckFiles";
import { deckFileSchema } from "@spindrift/catalog/src/schema";

/** Writes one row per line. `path` is relative to the repository root. */
function writeJsonRows(path: string, rows: unknown[]): void {
  const lines = rows.map((row) => `  ${JSON.stringify(row)}`);
  writeFileSync(resolve(__dirname, "..", path), `[\n${lines.join(",\n")}\n]\n`);
}

for (const file of deckFiles) {
  const { error } = deckFileSchema.safeParse(file);
  if (error) throw new Error(`Deck "${file.id}" is invalid:\n${error.message}`);
}

writeJsonRows(
  "apps/server/internal/catalog/tricks.gen.json",
  allTricks.map(({ id, sport, band, earlyAccess }) => ({ id, sport, band, earlyAccess })),
);

// The demo riders progress through the prerequisite graph.
writeJsonRows(
  "apps/server/dev/demo/prerequisites.gen.json",
  allTricks
    .filter(({ earlyAccess }) => !earlyAccess)
    .map(({ id, sport, band, prerequisiteIds, deckId }) => ({
      id,
      sport,
      band,
      prerequisiteIds,
      deckOrder: getDeck(deckId).order,
    })),
);

// The list only grows, so the catalogue's tests fail when a trick is removed or its id changes.
writeJsonRows(
  "packages/catalog/released-ids.gen.json",
  [...new Set([...releasedIds, ...allTricks.map((trick) => trick.id)])].sort(),
);
