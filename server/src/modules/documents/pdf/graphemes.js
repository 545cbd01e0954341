import {uniq} from 'es-toolkit';
import {createFontFinder, DEFAULT_FONT} from './fonts.js';

const REPLACEMENT_CHARACTER = '□';
const IGNORABLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
const JOINER_PATTERN = /.\p{Join_Control}/u;

const segmenter = new Intl.Segmenter('en', {granularity: 'grapheme'});

/** Composes accents, unifies line breaks, and replaces other control characters with spaces. */
export function normalizeText(text) {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ');
}

/** Returns true when normalized `text` needs neither another font nor reordering. */
export function isDefaultFontText(text) {
  const characters = text.match(/[^\n -~]/gu) ?? [];
  return (
    !text.match(IGNORABLE_PATTERN) &&
    characters.every(DEFAULT_FONT.hasCharacter)
  );
}

/**
 * Returns the visible graphemes of `paragraph` as `{index, text, font}`. One that no font covers is
 * replaced, and kept in `unprintableText`.
 */
export function splitGraphemes(paragraph, findFont) {
  return Array.from(segmenter.segment(paragraph), ({index, segment}) => {
    // A joiner selects letter forms in Persian and Devanagari.
    const text =
      JOINER_PATTERN.test(segment) && findFont(segment)
        ? segment
        : segment.replace(IGNORABLE_PATTERN, '');
    const font = findFont(text);
    return font
      ? {index, text, font}
      : {
          index,
          text: REPLACEMENT_CHARACTER,
          font: findFont(REPLACEMENT_CHARACTER),
          unprintableText: segment,
        };
  }).filter(({text}) => text);
}

function listStrings(value) {
  return typeof value === 'string'
    ? [value]
    : Object.values(value ?? {}).flatMap(listStrings);
}

/** Returns the distinct graphemes of `document` that no font covers. */
export function listUnprintableGraphemes(document) {
  const findFont = createFontFinder(document);
  return uniq(
    uniq(listStrings(document))
      .flatMap(text => normalizeText(text).split('\n'))
      .filter(paragraph => !isDefaultFontText(paragraph))
      .flatMap(paragraph => splitGraphemes(paragraph, findFont))
      .flatMap(grapheme => grapheme.unprintableText ?? []),
  );
}
