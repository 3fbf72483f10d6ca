type LockEntry = {
  license?: string;
  link?: boolean;
  resolved?: string;
  dependencies?: Record<string, string>;
};

export type Library = { name: string; licence: string; copyright: string; text: string };

/** The `packages` object of package-lock.json, whose keys are directories. */
export type LockEntries = Record<string, LockEntry>;

/** Expo, React Native and their plugins declare these as dependencies, but no bundle holds them. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|config-plugins|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist|prebuild-config)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@(sentry\/(cli|babel-plugin-.*)|types\/.*)$/,
  /^(babel-.*|expo-modules-autolinking|hermes-compiler|lightningcss|metro-source-map|react-devtools-core|yargs)$/,
];

const COPYRIGHT_LINE = /^[ \t]*(Copyright (\(c\)|©|\d{4})|©).*$/gim;

/** Follows Node's resolution: the nearest node_modules directory wins. */
function resolveDirectory(entries: LockEntries, fromDirectory: string, name: string): string {
  const segments = fromDirectory.split("/");
  for (let length = segments.length; length >= 0; length--) {
    const directory = [...segments.slice(0, length), "node_modules", name].join("/");
    const entry = entries[directory];
    if (entry) return entry.link && entry.resolved ? entry.resolved : directory;
  }
  throw new Error(`Dependency "${name}" of "${fromDirectory}" is not in package-lock.json.`);
}

/** Maps each direct or transitive runtime dependency of `workspaces` to its directory. */
export function listRuntimeLibraries(
  entries: LockEntries,
  workspaces: string[],
): Map<string, string> {
  const directoryByName = new Map<string, string>();
  // Iterating a Set also visits the values that are added meanwhile.
  const directories = new Set(workspaces);
  for (const parent of directories) {
    for (const name of Object.keys(entries[parent]?.dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const directory = resolveDirectory(entries, parent, name);
      directories.add(directory);
      if (directory.includes("node_modules/") && !directoryByName.has(name))
        directoryByName.set(name, directory);
    }
  }
  return directoryByName;
}

/** Separates the copyright lines, so that libraries can share one text, and unwraps paragraphs. */
export function parseLicenceFile(content: string): { copyright: string; text: string } {
  const copyrightLines = content.match(COPYRIGHT_LINE) ?? [];
  const paragraphs = content
    .replace(COPYRIGHT_LINE, "")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim());
  return {
    copyright: copyrightLines.map((line) => line.trim()).join("\n"),
    text: paragraphs.filter(Boolean).join("\n\n"),
  };
}
