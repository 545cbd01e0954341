import {foldCase} from '@aisleworks/domain/codes.js';

// LIKE compares collation weights for every character, which is slow on a large table. Such a
// table has a `searchKey` column with its searched text already folded, so that a byte comparison
// rules out most rows first. A change of the folding needs a migration that rewrites the keys.

/** By table, the `columns` that its key covers, and the condition that the key contains a folded word. */
export const SEARCH_KEYS = {
  items: {
    columns: ['sku', 'barcode', 'name'],
    // The range on its first column lets the database test the key within the index.
    matchSql: 'items.deleted IN (FALSE, TRUE) AND LOCATE(?, items.searchKey)',
  },
  sales_orders: {
    columns: ['number', 'customerReference', 'trackingNo'],
    matchSql: 'LOCATE(?, sales_orders.searchKey)',
  },
};

/** The column holds 1,650 bytes, and a UTF-16 code unit takes at most 3. */
const MAX_KEY_LENGTH = 550;

const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

// Hebrew final forms, a Ukrainian letter and small kana, which Unicode does not decompose.
const VARIANT_LETTERS = 'ךםןףץҐぁぃぅぇぉっゃゅょゎゕゖ';
const BASE_LETTERS = 'כמנפצГあいうえおつやゆよわかけ';
const VARIANT_PATTERN = new RegExp(`[${VARIANT_LETTERS}]`, 'g');

/** The zero of an Indic script has a code point that ends in 6, and that of other scripts in 0. */
function getDigitValue(digit) {
  return (digit.codePointAt(0) % 16) - (/[\u0966-\u0def]/.test(digit) ? 6 : 0);
}

/**
 * Removes case, accents, width, letter variants and a digit's script, which utf8mb4_unicode_ci
 * ignores. Its rarer equivalences, such as CJK radicals and dingbat digits, stay distinct.
 */
export function foldSearchText(text) {
  if (/^[ -~]*$/.test(text)) {
    return foldCase(text);
  }
  return foldCase(text.normalize('NFKD').replace(/\p{M}/gu, ''))
    .normalize('NFC')
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
    )
    .replace(
      VARIANT_PATTERN,
      letter => BASE_LETTERS[VARIANT_LETTERS.indexOf(letter)],
    )
    .replace(/[^\P{Nd}0-9]/gu, getDigitValue);
}

export function buildSearchKey(table, record) {
  const values = SEARCH_KEYS[table].columns.map(column => record[column]);
  return foldSearchText(values.join(' ')).slice(0, MAX_KEY_LENGTH);
}
