import {isEqual, isNil, isPlainObject, omitBy} from 'es-toolkit';

const normalizeValue = value =>
  isPlainObject(value) ? omitBy(value, isNil) : (value ?? null);

/** Returns true when `stored` has every value of `input`. A line may omit fields; an address is compared whole. */
export function containsValues(stored, input) {
  return Object.entries(input).every(([field, value]) =>
    Array.isArray(value)
      ? value.length === stored[field].length &&
        value.every((line, index) => containsValues(stored[field][index], line))
      : isEqual(normalizeValue(stored[field]), normalizeValue(value)),
  );
}
