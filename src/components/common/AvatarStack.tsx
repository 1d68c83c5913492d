import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Animal } from '@domain/records';

import { AnimalAvatar } from './AnimalAvatar';
import { IconCircle } from './IconCircle';

/** Stands for several animals with two avatars, of different species where possible. */
export function AvatarStack({ animals }: { animals: readonly Animal[] }): ReactNode {
  const [firstAnimal, nextAnimal] = animals;
  if (!firstAnimal) return <IconCircle icon="paw-outline" tone="neutral" size={44} />;
  if (!nextAnimal) return <AnimalAvatar animal={firstAnimal} />;
  const secondAnimal = animals.find(({ species }) => species !== firstAnimal.species) ?? nextAnimal;
  return (
    <View style={styles.stack}>
      <AnimalAvatar animal={firstAnimal} size={36} ringWidth={2} />
      <View style={styles.overlap}>
        <AnimalAvatar animal={secondAnimal} size={36} ringWidth={2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { flexDirection: 'row' }, overlap: { marginLeft: -16 } });
