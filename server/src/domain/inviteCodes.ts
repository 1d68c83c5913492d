/** Omits 0, 1, I, L and O, which are easily confused. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LIFETIME_DAYS = 7;

/** Accepts any letter case, with spaces or dashes. */
export function normalizeInviteCode(input: string): string {
  return input.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** `ABCD2345` gives "ABCD-2345". */
export function formatInviteCode(code: string): string {
  const halfLength = code.length / 2;
  return `${code.slice(0, halfLength)}-${code.slice(halfLength)}`;
}
