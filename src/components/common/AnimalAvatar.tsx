import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Animal } from '@domain/records';
import { METRICS, RADII } from '@/constants';
import { getPhotoPath } from '@/services/api/filePaths';
import { getAvatarColor } from '@/utils/getAvatarColor';

import { ApiImage } from './ApiImage';
import { SpeciesBubble } from './SpeciesBubble';

type AnimalAvatarProps = {
  animal: Pick<Animal, 'id' | 'species' | 'photoIds'>;
  size?: number;
  ringWidth?: number;
};

/** The species illustration stays visible until the cover photo has loaded over it. */
export function AnimalAvatar({ animal, size = METRICS.avatar, ringWidth }: AnimalAvatarProps): ReactNode {
  const [coverId] = animal.photoIds;
  return (
    <SpeciesBubble
      species={animal.species}
      size={size}
      color={getAvatarColor(animal.id)}
      ringWidth={ringWidth}
    >
      {coverId && <ApiImage path={getPhotoPath(animal.id, coverId, 'thumbnail')} style={styles.photo} />}
    </SpeciesBubble>
  );
}

const styles = StyleSheet.create({ photo: { position: 'absolute', inset: 0, borderRadius: RADII.full } });
