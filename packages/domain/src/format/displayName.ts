export const DISPLAY_NAME_LIMITS = { min: 2, max: 30 } as const;

/**
 * Returns `text` as the server stores it: trimmed, with one space for each run of white space and
 * control characters. Returns null when its count of code points is outside the limits.
 */
export function parseDisplayName(text: string): string | null {
  const name = text.replace(/[\s\p{Cc}]+/gu, " ").trim();
  const length = [...name].length;
  return length >= DISPLAY_NAME_LIMITS.min && length <= DISPLAY_NAME_LIMITS.max ? name : null;
}
