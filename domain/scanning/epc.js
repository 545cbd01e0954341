import tds from 'epc-tds';
import {attempt} from 'es-toolkit';

/** A 96-bit tag. epc-tds returns wrong serials for any other input. */
const EPC_PATTERN = /^[\dA-F]{24}$/i;

/** The headers of the 96-bit EPC schemes, and E2 of tags that still have their factory value. */
const TAG_HEADER_PATTERN = /^(2[C-F]|3[0-5CF]|E2)/i;

export function hasEpcFormat(value) {
  return EPC_PATTERN.test(value);
}

export function hasTagHeader(value) {
  return hasEpcFormat(value) && TAG_HEADER_PATTERN.test(value);
}

/** Returns `{gtin, serial}` for an SGTIN-96, `{sscc}` for an SSCC-96, and otherwise null. */
export function parseEpc(hex) {
  if (!hasEpcFormat(hex) || !/^3[01]/.test(hex)) {
    return null;
  }
  const [, fields] = attempt(() => {
    const tag = tds.valueOf(hex.toUpperCase());
    return tag instanceof tds.Sgtin96
      ? {gtin: tag.getGtin(), serial: String(tag.getSerial())}
      : {sscc: tag.getSscc()};
  });
  // A segment above its decimal range makes the key too long.
  return fields?.gtin?.length === 14 || fields?.sscc?.length === 18
    ? fields
    : null;
}
