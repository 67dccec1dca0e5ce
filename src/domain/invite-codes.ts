export const INVITE_CODE_LENGTH = 8;

const INVITE_LINK_PREFIX = 'sayso://invite/';
const INVITE_LINK_PATTERN = new RegExp(`${INVITE_LINK_PREFIX}(\\w+)`, 'i');

export function getInviteLink(code: string): string {
  return INVITE_LINK_PREFIX + code;
}

/** Splits `code` into two groups for reading aloud: "K7QM 4XPD". */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`.trim();
}

/** Reads a typed code, ignoring case, spaces and hyphens, or the code in a pasted invitation. */
export function parseInviteCode(text: string): string {
  const code = INVITE_LINK_PATTERN.exec(text)?.[1] ?? text;
  return code.replace(/[\s\-–—]/g, '').toUpperCase();
}
