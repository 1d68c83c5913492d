import type { ColorName } from '@/constants';
import { AVATAR_COLORS } from '@/constants';

/** The same UUID gets the same colour on every phone. */
export function getAvatarColor(id: string): ColorName {
  return AVATAR_COLORS[parseInt(id.slice(-2), 16) % AVATAR_COLORS.length] ?? 'creamStrong';
}
