const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a typed number with a decimal point or a decimal comma ("12,5"). Returns null for any
 * other `text`, including a blank one and one with more than one separator.
 */
export function parseDecimal(text: string): number | null {
  const normalized = text.normalize("NFKC").trim().replace(",", ".").replace("\u2212", "-");
  const value = Number(normalized);
  return DECIMAL_PATTERN.test(normalized) && Number.isFinite(value) ? value : null;
}
