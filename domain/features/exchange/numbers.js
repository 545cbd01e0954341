import {MESSAGES} from './messages.js';

const PLAIN_INTEGER = /^\d{1,15}$/;
const MAX_NUMBER_LENGTH = 40;
export const CURRENCY_SYMBOL = /^[$€£¥]\s*|\s*[$€£¥]$/;

const NOTATIONS = {
  point: {
    pattern:
      /^[+-]?(\d+|[1-9]\d{0,2}([, '’]\d{3})+|(?=\.\d))(\.\d*)?(e[+-]?\d\d?)?$/i,
    groupSeparator: /[, '’]/g,
  },
  comma: {
    pattern:
      /^[+-]?(\d+|[1-9]\d{0,2}([. '’]\d{3})+|(?=,\d))(,\d*)?(e[+-]?\d\d?)?$/i,
    groupSeparator: /[. '’]/g,
  },
};

export const DECIMAL_SEPARATORS = Object.keys(NOTATIONS);

function parseNotation(text, {pattern, groupSeparator}) {
  return text.length <= MAX_NUMBER_LENGTH && pattern.test(text)
    ? Number(text.replace(groupSeparator, '').replace(',', '.'))
    : undefined;
}

export const NUMBER_TYPE = {
  option: 'decimalSeparator',
  conventions: DECIMAL_SEPARATORS,
  describeInvalid: MESSAGES.invalidNumber,
  describeAmbiguous: MESSAGES.ambiguousNumber,

  /** Programs that separate fields with commas write plain decimal points. */
  getImpliedConvention: (text, delimiter) =>
    delimiter?.startsWith(',') && !text.includes(',') && 'point',

  /** Returns the value of `text` under each convention, undefined where it is invalid. */
  parseCandidates(text) {
    if (PLAIN_INTEGER.test(text)) {
      return [Number(text), Number(text)];
    }
    const digits = text.replace(CURRENCY_SYMBOL, '').replace(/\s/g, ' ');
    return [
      parseNotation(digits, NOTATIONS.point),
      parseNotation(digits, NOTATIONS.comma),
    ];
  },
};
