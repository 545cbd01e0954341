import {addDays} from '../../common/dates.js';
import {dateField} from '../../common/fields.js';
import {MESSAGES} from './messages.js';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'];

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME_SUFFIX = /(t|,? )\d{1,2}:\d\d[\d:. apmz+-]*$/;
const SERIAL_NUMBER = /^[3-7]\d{4}$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const COMPACT = /^(20\d\d)(\d\d)(\d\d)$/;
const DOTTED = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)$/;
const YEAR_LAST = /^(\d\d?)[-/](\d\d?)(?:[-/](\d{4})|\/(\d\d))$/;
const DAY_MONTH_NAME = /^(\d\d?)\.?[ -]([a-z]{3,})\.?,?[ -](\d{4}|\d\d)$/;
const MONTH_NAME_DAY = /^([a-z]{3,})\.? (\d\d?),? (\d{4})$/;

function buildDate(year, month, day) {
  const monthNumber =
    Number(month) || MONTH_NAMES.findIndex(name => name.startsWith(month)) + 1;
  const date = [
    year.padStart(4, '20'),
    String(monthNumber).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return dateField.safeParse(date).data;
}

function parseUnambiguousDate(text) {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) {
    return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const dayFirst = DOTTED.exec(text) ?? DAY_MONTH_NAME.exec(text);
  if (dayFirst) {
    return buildDate(dayFirst[3], dayFirst[2], dayFirst[1]);
  }
  const monthFirst = MONTH_NAME_DAY.exec(text);
  if (monthFirst) {
    return buildDate(monthFirst[3], monthFirst[1], monthFirst[2]);
  }
  return SERIAL_NUMBER.test(text)
    ? addDays(SPREADSHEET_EPOCH, Number(text))
    : undefined;
}

export const DATE_TYPE = {
  option: 'dateOrder',
  conventions: DATE_ORDERS,
  describeInvalid: MESSAGES.invalidDate,
  describeAmbiguous: MESSAGES.ambiguousDate,

  /** Returns `text` as YYYY-MM-DD under each convention, undefined where it is invalid. */
  parseCandidates(text) {
    const dateText = text.toLowerCase().replace(TIME_SUFFIX, '');
    const [, firstNumber, secondNumber, longYear, shortYear] =
      YEAR_LAST.exec(dateText) ?? [];
    if (!firstNumber) {
      const date = parseUnambiguousDate(dateText);
      return [date, date];
    }
    const year = longYear ?? shortYear;
    return [
      buildDate(year, secondNumber, firstNumber),
      buildDate(year, firstNumber, secondNumber),
    ];
  },
};
