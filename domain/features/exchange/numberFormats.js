import {takeWhile} from 'es-toolkit';

// A spreadsheet's number format can display the number 123 as the code 000123 or SKU-123. A mask is
// a format whose first section has only digit placeholders and literal text.

const TOKEN = /"[^"]*"|\[[^\]]*\]|[\\_*].|\.[0#?]*|E[+-]0+|General|./gi;
const MASK_TOKEN = /^["\\_0#\- ()+:]/;
const PLACEHOLDER = /^[0#]$/;

const LOCALE_TOKEN = /\[\$-[^\]]*\]/;

const splitTokens = format =>
  format.replace(LOCALE_TOKEN, '').match(TOKEN) ?? [];

function parseMask(format) {
  const tokens = takeWhile(splitTokens(format), token => token !== ';');
  return tokens.every(token => MASK_TOKEN.test(token)) ? tokens : null;
}

/** Returns true when `format` can add leading zeros or text to a number. False for date formats. */
export function isCodeFormat(format) {
  const tokens = splitTokens(format);
  const placeholders = tokens.filter(token => /^[0#;]$/.test(token)).join('');
  return (
    tokens.some(token => /^(0|#|General)$/i.test(token)) &&
    (/0[0#]/.test(placeholders) ||
      tokens.some(token => /^["\\].*[\p{L}\p{N}]/u.test(token)) ||
      parseMask(format)?.length > 1)
  );
}

/** Returns the displayed text, or null unless `format` is a mask and `number` a non-negative integer. */
export function formatCode({number, format}) {
  const tokens = parseMask(format) ?? [];
  const firstIndex = tokens.findIndex(token => PLACEHOLDER.test(token));
  if (firstIndex < 0 || !/^\d{1,15}$/.test(number)) {
    return null;
  }
  const digits = [...String(number)];
  function formatToken(token, index) {
    if (!PLACEHOLDER.test(token)) {
      return token.replace(/^_.|^\\|^"(.*)"$/, '$1');
    }
    // The first placeholder takes all remaining digits.
    const text = digits.splice(index === firstIndex ? 0 : -1).join('');
    return text || token.replace('#', '');
  }
  return tokens
    .reduceRight((text, token, index) => formatToken(token, index) + text, '')
    .trim();
}
