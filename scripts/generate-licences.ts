// Writes the libraries of the phone and watch apps for the Licences screen. It omits versions, so
// the file changes only when a library or a licence does.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";

import {
  type Library,
  type LockEntries,
  listRuntimeLibraries,
  parseLicenceFile,
} from "./support/licences";
import { listNativeLibraries } from "./support/native-libraries";

const ROOT_DIRECTORY = resolve(__dirname, "..");
const OUTPUT_PATH = "apps/mobile/src/features/settings/about/licences.gen.json";

function readLicenceFiles(directory: string): string {
  return readdirSync(resolve(ROOT_DIRECTORY, directory), { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    .map(({ name }) => name)
    .sort()
    .map((name) => readFileSync(resolve(ROOT_DIRECTORY, directory, name), "utf8"))
    .join("\n\n");
}

function readLicenceText(packageName: string): string {
  return parseLicenceFile(readLicenceFiles(`node_modules/${packageName}`)).text;
}

function formatRows(rows: unknown[]): string {
  return `[\n${rows.map((row) => JSON.stringify(row)).join(",\n")}\n]`;
}

const entries: LockEntries = JSON.parse(
  readFileSync(resolve(ROOT_DIRECTORY, "package-lock.json"), "utf8"),
).packages;

const packages = [...listRuntimeLibraries(entries, ["apps/mobile", "apps/watch"])].map(
  ([name, directory]): Library => ({
    name,
    licence: entries[directory]?.license ?? "",
    ...parseLicenceFile(readLicenceFiles(directory)),
  }),
);

const texts: string[] = [];
const libraries = [...packages, ...listNativeLibraries(readLicenceText)]
  .sort((a, b) => (a.name < b.name ? -1 : 1))
  .map(({ name, licence, copyright, text }) => {
    if (!licence && !text) throw new Error(`Library "${name}" declares no licence.`);
    if (!texts.includes(text)) texts.push(text);
    return { name, licence, copyright, textIndex: texts.indexOf(text) };
  });

writeFileSync(
  resolve(ROOT_DIRECTORY, OUTPUT_PATH),
  `{"libraries":${formatRows(libraries)},\n"texts":${formatRows(texts)}}\n`,
);
