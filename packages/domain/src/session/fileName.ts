const MAX_PART_LENGTH = 60;

/** Joins `parts` into a name that is safe on any file system: "sunday-poniente-2025-05-16.gpx". */
export function createFileName(parts: readonly string[], extension: string): string {
  const slugs = parts.map((part) =>
    part
      .normalize("NFD")
      .replace(/\p{M}/gu, "")
      .toLowerCase()
      .replace(/[^a-z0-9]+/g, "-")
      .slice(0, MAX_PART_LENGTH)
      .replace(/^-|-$/g, ""),
  );
  return `${slugs.filter(Boolean).join("-") || "spindrift"}.${extension}`;
}
