import type { ReactNode } from 'react';

import type { Animal } from '@domain/records';
import { AVATAR_COLORS, SIZE } from '@/constants';

import { SpeciesBubble } from './SpeciesBubble';

type AnimalAvatarProps = {
  animal: Pick<Animal, 'id' | 'species' | 'photoIds'>;
  size?: number;
  ringWidth?: number;
};

export function AnimalAvatar({ animal, size = SIZE.avatar, ringWidth }: AnimalAvatarProps): ReactNode {
  const color = AVATAR_COLORS[parseInt(animal.id.slice(-2), 16) % AVATAR_COLORS.length] ?? 'creamStrong';
  return <SpeciesBubble species={animal.species} size={size} color={color} ringWidth={ringWidth} />;
}
