import {parseDataIdentifiers} from './dataIdentifiers.js';
import {GROUP_SEPARATOR, parseGs1} from './gs1.js';

export const ISO_15434_HEADER = '[)>';

const RECORD_SEPARATOR = '\x1e';
const END_OF_TRANSMISSION = '\x04';

const PARSERS_BY_FORMAT = new Map([
  ['05', elements => parseGs1(elements.join(GROUP_SEPARATOR))],
  ['06', parseDataIdentifiers],
]);

/**
 * Parses an ISO/IEC 15434 message with one envelope of format 05 (GS1) or 06 (data identifiers).
 * Returns null for invalid data, and for several such envelopes, which describe several goods. The
 * record separators and the trailer are optional, because a keyboard wedge can drop them.
 */
export function parseIso15434(text) {
  const envelopes = text
    .slice(ISO_15434_HEADER.length)
    .replace(END_OF_TRANSMISSION, '')
    .split(RECORD_SEPARATOR)
    .map(envelope => envelope.split(GROUP_SEPARATOR).filter(Boolean))
    .filter(([indicator]) => PARSERS_BY_FORMAT.has(indicator));
  if (envelopes.length !== 1) {
    return null;
  }
  const [[format, ...elements]] = envelopes;
  return PARSERS_BY_FORMAT.get(format)(elements);
}
