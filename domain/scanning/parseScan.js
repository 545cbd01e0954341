import {createTextField} from '../common/fields.js';
import {hasEpcFormat, parseEpc} from './epc.js';
import {GROUP_SEPARATOR, parseGs1} from './gs1.js';
import {listGtins} from './gtin.js';
import {parseHibc} from './hibc.js';
import {ISO_15434_HEADER, parseIso15434} from './iso15434.js';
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

/** The start of an element string with brackets, or with a GTIN and a further field. */
const GS1_SYNTAX_PATTERN = /^(\(\d{2,4}\)|0[12]\d{14}(1[0-7]|21|3\d))/;

function restoreSeparators(value, gs1Separator) {
  return gs1Separator && !/^https?:/i.test(value)
    ? value.split(gs1Separator).filter(Boolean).join(GROUP_SEPARATOR)
    : value;
}

/** The check character can be a space, which some sources trim and others use as padding. */
function parseHibcScan(value, hasTrailingSpace) {
  const symbol = value.replace(/^\*(.+)\*$/, '$1');
  const [fields, spaceFields] = [symbol, `${symbol} `].map(parseHibc);
  return hasTrailingSpace ? (spaceFields ?? fields) : (fields ?? spaceFields);
}

/**
 * Returns `[format, fields]` for structured data, and otherwise `[]`. `fields` is null when the data
 * has the syntax of `format` but is invalid.
 */
function parseLabel({prefix, value, hasTrailingSpace}, gs1Separator) {
  const data = restoreSeparators(value, gs1Separator);
  if (data.startsWith(ISO_15434_HEADER)) {
    return ['iso15434', parseIso15434(data)];
  }
  if (/^\*?\+.{4}/.test(value)) {
    return ['hibc', parseHibcScan(value, hasTrailingSpace)];
  }
  if (GS1_PREFIX_PATTERN.test(prefix) || GS1_SYNTAX_PATTERN.test(data)) {
    return ['gs1', parseGs1(data)];
  }
  // A plain lot such as 10452 is also a valid element string, so it needs a GS1 key or a separator.
  const hasSeparator = data.includes(GROUP_SEPARATOR);
  const fields =
    (hasSeparator || data.length >= GTIN_ELEMENT_LENGTH) && parseGs1(data);
  return fields && (hasSeparator || fields.gtin || fields.sscc)
    ? ['gs1', fields]
    : [];
}

/**
 * Decodes a ScanEvent without reference to any record, and never throws. Returns:
 * - `value`: the trimmed text without its symbology prefix; `symbology`
 * - `format`: `gtin`, `gs1`, `hibc`, `iso15434`, `stockCode`, `epc`, `text`, or `invalid` for a
 *   label whose data breaks its standard
 * - `fields`: those of that format's parser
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
    const hasTrailingSpace = scanEvent.value.endsWith(' ');
    const [labelFormat, labelFields] =
      value.length <= MAX_PARSED_LENGTH
        ? parseLabel({prefix, value, hasTrailingSpace}, gs1Separator)
        : [];
    if (labelFields) {
      return createResult(labelFormat, labelFields);
    }
    const gtins = listGtins(value, symbology);
    if (gtins.length > 0) {
      return createResult('gtin', {gtin: gtins[0]}, {gtins});
    }
    if (prefix || !hasEpcFormat(value)) {
      return createResult(labelFormat ? 'invalid' : 'text', {});
    }
  }
  return createResult('epc', parseEpc(value) ?? {}, {epc: value.toUpperCase()});
}

/**
 * Returns the item field, `{barcode}` or `{rfidEpc}`, that makes the scanned `value` resolve. For
 * labels and SGTINs it is the product's code, which covers the item's other lots and tags too.
 */
export function getAttachableCode(value, options) {
  const {format, fields, epc} = parseScan({value}, options);
  const barcode = fields.gtin ?? fields.itemCodes?.[0];
  if (barcode && format !== 'gtin') {
    return {barcode};
  }
  return epc ? {rfidEpc: epc} : {barcode: value};
}
