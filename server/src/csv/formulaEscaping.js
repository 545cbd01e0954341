/**
 * Text that is written with a leading apostrophe, so that a spreadsheet does not evaluate it. Text
 * that already looks escaped matches too, which makes the escaping reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text) {
  return text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
