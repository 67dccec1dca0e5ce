export const INVITE_CODE_LENGTH = 8;

const INVITE_LINK_PREFIX = 'sayso://invite/';
const INVITE_LINK_PATTERN = new RegExp(`${INVITE_LINK_PREFIX}(\\w+)`, 'i');

export function getInviteLink(code: string): string {
  return INVITE_LINK_PREFIX + code;
}

/** Splits `code` into two groups for reading aloud: "K7QM 4XPD". */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}

/** Returns the code of a pasted invitation or link, and any other `text` unchanged. */
export function extractInviteCode(text: string): string {
  return INVITE_LINK_PATTERN.exec(text)?.[1] ?? text;
}

/** Codes ignore case, spaces, dashes, and the invisible marks that chat apps add to copied text. */
export function normalizeInviteCode(text: string): string {
  return text.replace(/\W/g, '').toUpperCase();
}
