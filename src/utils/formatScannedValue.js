import {GROUP_SEPARATOR} from '@aisleworks/domain/scanning/gs1.js';

/** Makes the GS1 separators in `value` visible. */
export function formatScannedValue(value) {
  return value.split(GROUP_SEPARATOR).join('<GS>');
}
