const CODE_PATTERN = /^[2-9A-HJKMNP-Z]{6}$/;
const LINK_PATTERN = /\/join\/(\w{6})\b/i;

export function getInvitePath(code: string): string {
  return `join/${code}`;
}

/** The code in an invite link or in text that holds one, otherwise null. */
export function findLinkedCode(text: string): string | null {
  const code = LINK_PATTERN.exec(text)?.[1];
  return code ? parseInviteCode(code) : null;
}

/** Ignores case, spaces and hyphens. Returns null for anything that cannot be a code. */
export function parseInviteCode(text: string): string | null {
  const code = text.replace(/[\s-]/g, "").toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}
