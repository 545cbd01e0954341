import {difference} from 'es-toolkit';
import {createMemoryStorage} from '../fakes/memoryStorage.js';

/** Runs `operation`, and returns a copy of `memory` as a crash before each write or removal leaves it. */
export async function captureCrashStates(memory, operation) {
  const crashStates = [];
  const {values} = memory;
  for (const method of ['set', 'delete']) {
    values[method] = (...args) => {
      crashStates.push(createMemoryStorage(values));
      return Map.prototype[method].apply(values, args);
    };
  }
  await operation();
  delete values.set;
  delete values.delete;
  return crashStates;
}

/** Returns the keys of `memory` other than `key` and the chunks that its manifest lists. */
export function listOrphanedKeys({values}, key) {
  const {sections = {}} = JSON.parse(values.get(key) ?? '{}');
  const chunkIds = Object.values(sections).flat().filter(Array.isArray).flat();
  return difference(
    [...values.keys()],
    [key, ...chunkIds.map(id => `${key}@${id}`)],
  );
}
