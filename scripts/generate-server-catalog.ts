// Writes the list of tricks that the server embeds to validate trick ids and to score bags.
import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, resolve } from "node:path";

import { allTricks } from "@spindrift/catalog";
import { deckFiles } from "@spindrift/catalog/src/deckFiles";
import { deckFileSchema } from "@spindrift/catalog/src/schema";

const OUTPUT_PATH = resolve(__dirname, "../apps/server/internal/catalog/tricks.gen.json");

for (const file of deckFiles) {
  const { error } = deckFileSchema.safeParse(file);
  if (error) throw new Error(`Deck "${file.id}" is invalid:\n${error.message}`);
}

const rows = allTricks.map(({ id, sport, band, earlyAccess }) =>
  JSON.stringify({ id, sport, band, earlyAccess }),
);
mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `[\n  ${rows.join(",\n  ")}\n]\n`);
