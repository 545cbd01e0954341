import {uniq} from 'es-toolkit';
import {z} from 'zod';

/**
 * Text that is written with a leading apostrophe, so that a spreadsheet does not evaluate it. Text
 * that already looks escaped matches too, which makes the escaping reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text) {
  return text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/**
 * What a file with exact names still escapes: all but words and name punctuation after a sign, which
 * can call no function and refer to no other file or program.
 */
export const EXECUTABLE_FORMULA_PATTERN =
  /^(?:[=\t\r]|[+\-@](?![\p{L}\p{M}\p{N} .&'’+\-@]*$))/u;

export const escapedTextsSchema = z.array(
  z.object({text: z.string(), isAlwaysEscaped: z.boolean()}),
);

/** Returns those of `values` that another product would import with a leading apostrophe. */
export function listEscapedTexts(values) {
  return uniq(
    values.filter(
      value => typeof value === 'string' && FORMULA_PATTERN.test(value),
    ),
  ).map(text => ({
    text,
    isAlwaysEscaped: EXECUTABLE_FORMULA_PATTERN.test(text),
  }));
}
