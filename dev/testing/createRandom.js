import {hash} from 'node:crypto';
import {sum} from 'es-toolkit';

/** Returns random choice functions whose sequence of results depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;
  const drawFraction = () =>
    hash('sha256', `${seed}:${(drawCount += 1)}`, 'buffer').readUInt32BE() /
    2 ** 32;
  const drawInteger = (min, max) =>
    min + Math.floor(drawFraction() * (max - min + 1));

  return {
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    /** Returns undefined when `values` is empty. */
    drawElement: values => values[drawInteger(0, values.length - 1)],
    drawKey(weightsByKey) {
      let remainder = drawFraction() * sum(Object.values(weightsByKey));
      return Object.keys(weightsByKey).find(
        key => (remainder -= weightsByKey[key]) < 0,
      );
    },
  };
}
