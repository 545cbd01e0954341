import {createTextField} from '../common/fields.js';
import {hasEpcFormat, parseEpc} from './epc.js';
import {GROUP_SEPARATOR, parseGs1} from './gs1.js';
import {listGtins} from './gtin.js';
import {parseStockCode} from './stockCode.js';

/** GS1 data cannot contain this character, so it is safe as the default substitute. */
export const DEFAULT_GS1_SEPARATOR = '~';

export const gs1SeparatorField = createTextField(8).regex(
  /[~|^@${}[\]]|^<GS>$/,
  'Use <GS>, or include one of ~ | ^ @ $ { } [ ].',
);

/** Longer values are not parsed as structured data. */
const MAX_PARSED_LENGTH = 2000;

/** AI 01 and its 14 digits: the shortest data that holds a GS1 key. */
const GTIN_ELEMENT_LENGTH = 16;

/** An AIM symbology identifier, or the leading FNC1 that some decoders transmit instead. */
const PREFIX_PATTERN = new RegExp(`^(\\][A-Za-z]\\d)?${GROUP_SEPARATOR}?`);
const GS1_PREFIX_PATTERN = new RegExp(`^\\](C1|d2|Q3|e\\d)|${GROUP_SEPARATOR}`);

const SYMBOLOGIES_BY_PREFIX = {
  ']A': 'code-39',
  ']C': 'code-128',
  ']E': 'ean-13',
  ']E4': 'ean-8',
  ']I': 'itf',
  ']L': 'pdf-417',
  ']Q': 'qr-code',
  ']d': 'data-matrix',
  ']e': 'databar',
};

function parseGs1Scan(prefix, value, gs1Separator) {
  // A plain lot such as 10452 is also a valid element string, so unmarked data needs a GS1 key.
  const isMarked = GS1_PREFIX_PATTERN.test(prefix) || value.startsWith('(');
  if (!isMarked && value.length < GTIN_ELEMENT_LENGTH) {
    return null;
  }
  const isUri = /^https?:/i.test(value);
  const fields = parseGs1(
    gs1Separator && !isUri
      ? value.split(gs1Separator).filter(Boolean).join(GROUP_SEPARATOR)
      : value,
  );
  return isMarked || fields?.gtin || fields?.sscc ? fields : null;
}

/**
 * Decodes a ScanEvent without reference to any record, and never throws. Returns:
 * - `value`: the trimmed text without its symbology prefix; `symbology`
 * - `format`: `gtin`, `gs1`, `stockCode`, `epc` or `text`
 * - `fields`: those of `parseGs1`, `parseEpc` or `parseStockCode`
 * - `gtins`: the 14-digit GTINs that the code can denote
 * - `epc`: the upper-case value when it can be an RFID tag
 */
export function parseScan(
  scanEvent,
  {gs1Separator = DEFAULT_GS1_SEPARATOR} = {},
) {
  const text = scanEvent.value.trim();
  const [prefix] = PREFIX_PATTERN.exec(text);
  const value = text.slice(prefix.length).trim() || text;
  const symbology =
    SYMBOLOGIES_BY_PREFIX[prefix] ??
    SYMBOLOGIES_BY_PREFIX[prefix.slice(0, 2)] ??
    scanEvent.symbology;
  const createResult = (format, fields, overrides) => ({
    value,
    symbology,
    format,
    fields,
    gtins: fields.gtin ? [fields.gtin] : [],
    ...overrides,
  });

  if (scanEvent.source !== 'rfid') {
    const stockFields = parseStockCode(value);
    if (stockFields) {
      return createResult('stockCode', stockFields);
    }
    const gs1Fields =
      value.length <= MAX_PARSED_LENGTH &&
      parseGs1Scan(prefix, value, gs1Separator);
    if (gs1Fields) {
      return createResult('gs1', gs1Fields);
    }
    const gtins = listGtins(value, symbology);
    if (gtins.length > 0) {
      return createResult('gtin', {gtin: gtins[0]}, {gtins});
    }
    if (prefix || !hasEpcFormat(value)) {
      return createResult('text', {});
    }
  }
  return createResult('epc', parseEpc(value) ?? {}, {epc: value.toUpperCase()});
}

/**
 * Returns the item field, `{barcode}` or `{rfidEpc}`, that makes the scanned `value` resolve. For
 * GS1 data and SGTINs it is the GTIN, which covers the item's other lots and tags too.
 */
export function getAttachableCode(value, options) {
  const {format, fields, epc} = parseScan({value}, options);
  if (fields.gtin && format !== 'gtin') {
    return {barcode: fields.gtin};
  }
  return epc ? {rfidEpc: epc} : {barcode: value};
}
