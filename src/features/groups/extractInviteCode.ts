import { INVITE_CODE_ALPHABET } from '@domain/inviteCodes';
import { LIMITS } from '@domain/limits';

const HALF_PATTERN = `[${INVITE_CODE_ALPHABET}]{${LIMITS.inviteCodeLength / 2}}`;
const CODE_PATTERN = new RegExp(`\\b${HALF_PATTERN}-${HALF_PATTERN}\\b`, 'g');

/** Returns the code in a pasted invite message, or `text` if it holds none. The group's name, which precedes the code, can look like one. */
export function extractInviteCode(text: string): string {
  return text.match(CODE_PATTERN)?.at(-1) ?? text;
}
