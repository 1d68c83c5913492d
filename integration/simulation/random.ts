import { createHash } from 'node:crypto';

/** A seeded source of random choices. */
export function createRandom(seed) {
  let counter = 0;
  const getFraction = () =>
    createHash('sha256').update(`${seed}/${counter++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    isBelow: (probability) => getFraction() < probability,
    /** Undefined when `items` is empty. */
    pickItem(items) {
      const list = [...items];
      return list[Math.floor(getFraction() * list.length)];
    },
  };
}
