import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Animal } from '@domain/records';
import { METRICS } from '@/constants';

import { AnimalAvatar } from './AnimalAvatar';
import { IconCircle } from './IconCircle';

/** Stands for several animals with two avatars, of different species where possible. */
export function AvatarStack({ animals }: { animals: readonly Animal[] }): ReactNode {
  const [firstAnimal, nextAnimal] = animals;
  if (!firstAnimal) return <IconCircle icon="paw-outline" tone="neutral" size={METRICS.avatar} />;
  if (!nextAnimal) return <AnimalAvatar animal={firstAnimal} />;
  const secondAnimal = animals.find(({ species }) => species !== firstAnimal.species) ?? nextAnimal;
  return (
    <View style={styles.stack}>
      <AnimalAvatar animal={firstAnimal} size={32} ringWidth={1} />
      <View style={styles.overlap}>
        <AnimalAvatar animal={secondAnimal} size={32} ringWidth={1} />
      </View>
    </View>
  );
}

// The pair has the width of one avatar, so that row titles line up.
const styles = StyleSheet.create({
  stack: { width: METRICS.avatar, height: METRICS.avatar, marginLeft: -2, marginRight: 2 },
  overlap: { position: 'absolute', right: -5, bottom: -2 },
});
