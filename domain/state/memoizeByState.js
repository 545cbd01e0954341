import {isEqual} from 'es-toolkit';

/**
 * Memoizes `compute(state, key, ...args)`. Each state keeps the last result per `key`, which is
 * reused while `args` are deeply equal. A state must not be modified once it has been passed.
 */
export function memoizeByState(compute) {
  const cachesByState = new WeakMap();
  return (state, key, ...args) => {
    if (!cachesByState.has(state)) {
      cachesByState.set(state, new Map());
    }
    const cache = cachesByState.get(state);
    if (!isEqual(cache.get(key)?.args, args)) {
      cache.set(key, {args, result: compute(state, key, ...args)});
    }
    return cache.get(key).result;
  };
}
