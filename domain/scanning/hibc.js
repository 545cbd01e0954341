import dayjs from 'dayjs';
import {sum} from 'es-toolkit';
import {addDays} from '../common/dates.js';
import {parseDataIdentifiers, parseDateDigits} from './dataIdentifiers.js';

// The Health Industry Bar Code supplier labelling standard, ANSI/HIBC 2.6, and the quantity fields
// of its earlier versions.

/** In the order of their modulo-43 values. */
const CHARACTERS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%';

/** Labeller, product number and unit of measure. */
const PRIMARY_PATTERN = /^([A-Z][A-Z\d]{3})([A-Z\d]{1,18})\d$/;

/** A date format's indicator and its digits. MMYY has no indicator, and 7 is "no date". */
const DATE_PATTERN = /^(?:[01]\d{3}|[23]\d{6}|4\d{8}|5\d{5}|6\d{7}|7|$)/;

function getCheckCharacter(data) {
  const values = [...data].map(character => CHARACTERS.indexOf(character));
  return values.includes(-1)
    ? null
    : CHARACTERS[sum(values) % CHARACTERS.length];
}

/** Returns the date of a match of DATE_PATTERN, null when it is invalid, or undefined without one. */
function parseExpiryDate(text) {
  const digits = text.slice(1);
  switch (text[0]) {
    case '0':
    case '1': {
      const firstDay = parseDateDigits(
        `20${text.slice(2)}${text.slice(0, 2)}01`,
      );
      return firstDay && dayjs(firstDay).endOf('month').format('YYYY-MM-DD');
    }
    case '2':
      return parseDateDigits(`20${digits.slice(4)}${digits.slice(0, 4)}`);
    case '3':
    case '4':
      return parseDateDigits(`20${digits.slice(0, 6)}`);
    case '5':
    case '6': {
      const year = `20${digits.slice(0, 2)}`;
      const date = addDays(`${year}-01-01`, digits.slice(2, 5) - 1);
      return date.startsWith(year) ? date : null;
    }
    default:
      return undefined;
  }
}

function parseSecondaryData(data) {
  // Data without a flag starts with a Julian date.
  const [, flag, quantityText, remainder] =
    /^(\$\$\+|\$\+|\$(?!\$)|\$\$(8\d\d|9\d{5})?)(.*)$/.exec(
      /^\d/.test(data) ? `$$5${data}` : data,
    ) ?? [];
  const [dateText] = flag?.startsWith('$$')
    ? (DATE_PATTERN.exec(remainder) ?? [])
    : [flag && ''];
  const expiryDate = dateText === undefined ? null : parseExpiryDate(dateText);
  if (expiryDate === null) {
    return null;
  }
  return {
    [flag.endsWith('+') ? 'serial' : 'lot']:
      remainder.slice(dateText.length) || undefined,
    expiryDate,
    count: quantityText && Number(quantityText.slice(1)),
  };
}

function parseAttributes([secondaryData, ...elements]) {
  const secondaryFields =
    secondaryData === undefined ? {} : parseSecondaryData(secondaryData);
  const supplementalFields = parseDataIdentifiers(elements);
  return (
    secondaryFields &&
    supplementalFields && {...secondaryFields, ...supplementalFields}
  );
}

/**
 * Parses a primary, secondary or concatenated HIBC symbol into the fields of `parseDataIdentifiers`,
 * or returns null. The two symbols of one label have the same `linkCharacter`.
 */
export function parseHibc(text) {
  if (
    !text.startsWith('+') ||
    getCheckCharacter(text.slice(0, -1)) !== text.at(-1)
  ) {
    return null;
  }
  const data = text.slice(1, -1);
  const [primaryData, ...attributes] = data.split('/');
  const [, labeller, productNumber] = PRIMARY_PATTERN.exec(primaryData) ?? [];
  if (!labeller) {
    const secondaryFields = parseAttributes(data.slice(0, -1).split('/'));
    return secondaryFields && {...secondaryFields, linkCharacter: data.at(-1)};
  }
  const fields = parseAttributes(attributes);
  const linkCharacter = getCheckCharacter(`+${primaryData}`);
  const itemCodes = [
    `+${primaryData}${linkCharacter}`.trim(),
    `+${primaryData}`,
    primaryData,
    labeller + productNumber,
    productNumber,
  ];
  return fields && {...fields, itemCodes, linkCharacter};
}
