import {isEqual, isNil, isPlainObject, omitBy} from 'es-toolkit';

const normalizeValue = value =>
  isPlainObject(value) ? omitBy(value, isNil) : (value ?? null);

/** Returns true when `storedRecord` has every value of `input`. A line may omit fields; an address is compared whole. */
export function containsValues(storedRecord, input) {
  return Object.entries(input).every(([field, value]) =>
    Array.isArray(value)
      ? value.length === storedRecord[field].length &&
        value.every((line, index) =>
          containsValues(storedRecord[field][index], line),
        )
      : isEqual(normalizeValue(storedRecord[field]), normalizeValue(value)),
  );
}
