import {isEqual} from 'es-toolkit';

/** `isEqual`, with less overhead for the usual case of identical elements. */
function areArgumentsEqual(left, right) {
  if (left === right) {
    return true;
  }
  return Array.isArray(left) && Array.isArray(right)
    ? left.length === right.length &&
        left.every((value, index) => areArgumentsEqual(value, right[index]))
    : isEqual(left, right);
}

/**
 * Memoizes `computeResult(state, key, ...args)`. Each state keeps the last result per `key`, which is
 * reused while `args` are deeply equal. A state must not be modified once it has been passed.
 */
export function memoizeByState(computeResult) {
  const cachesByState = new WeakMap();
  return (state, key, ...args) => {
    if (!cachesByState.has(state)) {
      cachesByState.set(state, new Map());
    }
    const cache = cachesByState.get(state);
    if (!areArgumentsEqual(cache.get(key)?.args, args)) {
      cache.set(key, {args, result: computeResult(state, key, ...args)});
    }
    return cache.get(key).result;
  };
}
