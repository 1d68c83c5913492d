import cat from '@iconify-icons/fluent-emoji-flat/cat-face';
import chicken from '@iconify-icons/fluent-emoji-flat/chicken';
import cow from '@iconify-icons/fluent-emoji-flat/cow-face';
import dog from '@iconify-icons/fluent-emoji-flat/dog-face';
import duck from '@iconify-icons/fluent-emoji-flat/duck';
import sheep from '@iconify-icons/fluent-emoji-flat/ewe';
import goat from '@iconify-icons/fluent-emoji-flat/goat';
import hamster from '@iconify-icons/fluent-emoji-flat/hamster';
import horse from '@iconify-icons/fluent-emoji-flat/horse-face';
import lizard from '@iconify-icons/fluent-emoji-flat/lizard';
import llama from '@iconify-icons/fluent-emoji-flat/llama';
import parrot from '@iconify-icons/fluent-emoji-flat/parrot';
import pawPrints from '@iconify-icons/fluent-emoji-flat/paw-prints';
import pig from '@iconify-icons/fluent-emoji-flat/pig-face';
import rabbit from '@iconify-icons/fluent-emoji-flat/rabbit-face';
import rat from '@iconify-icons/fluent-emoji-flat/rat';
import snake from '@iconify-icons/fluent-emoji-flat/snake';
import fish from '@iconify-icons/fluent-emoji-flat/tropical-fish';
import turkey from '@iconify-icons/fluent-emoji-flat/turkey';
import turtle from '@iconify-icons/fluent-emoji-flat/turtle';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';

import { memoize } from '@domain/memoize';
import type { KnownSpecies } from '@domain/species';
import { findKnownSpecies } from '@domain/species';

const ILLUSTRATIONS: Record<KnownSpecies, { body: string }> = {
  Dog: dog,
  Cat: cat,
  Rabbit: rabbit,
  Chicken: chicken,
  Goat: goat,
  Sheep: sheep,
  Cow: cow,
  Horse: horse,
  Pig: pig,
  Duck: duck,
  Turkey: turkey,
  Donkey: horse,
  Alpaca: llama,
  Hamster: hamster,
  Rat: rat,
  Bird: parrot,
  Fish: fish,
  Tortoise: turtle,
  Lizard: lizard,
  Snake: snake,
};

const parseIllustration = memoize(({ body }: { body: string }) =>
  parse(`<svg viewBox="0 0 32 32">${body}</svg>`),
);

type SpeciesIllustrationProps = { species: string; size: number };

export const SpeciesIllustration = memo(function SpeciesIllustration({
  species,
  size,
}: SpeciesIllustrationProps): ReactNode {
  const knownSpecies = findKnownSpecies(species);
  const ast = parseIllustration(knownSpecies ? ILLUSTRATIONS[knownSpecies] : pawPrints);
  return (
    <View aria-hidden>
      <SvgAst ast={ast} override={{ width: size, height: size }} />
    </View>
  );
});
