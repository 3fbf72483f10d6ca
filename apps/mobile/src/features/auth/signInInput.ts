export const CODE_LENGTH = 6;
export const MAX_EMAIL_LENGTH = 254;

// Catches typos only. The server decides what is an address.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

/** Returns the address as the server stores it, or null when `text` is not one. */
export function parseEmail(text: string): string | null {
  const email = text.trim().toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

/** Keeps the digits of the field's `text`. A whole code pasted after `previousCode` replaces it. */
export function parseCode(text: string, previousCode: string): string {
  const digits = text.normalize("NFKC").replace(/\D/g, "");
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : "";
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}
