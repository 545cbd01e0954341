/** Returns true when every value in `input`, at any depth, equals its counterpart in `stored`. */
export function containsValues(stored, input) {
  if (input === null || typeof input !== 'object') {
    return input === undefined || (stored ?? null) === input;
  }
  return (
    stored?.length === input.length &&
    Object.entries(input).every(([key, value]) =>
      containsValues(stored?.[key], value),
    )
  );
}
