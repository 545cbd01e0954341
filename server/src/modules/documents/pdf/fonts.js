import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {memoize, once, sortBy} from 'es-toolkit';
import {openSync} from 'fontkit';
import robotoFiles from 'pdfmake/fonts/Roboto.js';

/** Roboto's bold face in pdfmake is its medium weight. */
const BOLD_WEIGHT = 500;

/**
 * The Fontsource packages that are searched after Roboto, in order. Han characters have regional
 * forms, so a family comes first in a document that matches its `languagePattern`.
 */
const FAMILIES = [
  {id: 'noto-sans-arabic'},
  {id: 'noto-sans-hebrew'},
  {id: 'noto-sans-thai'},
  {id: 'noto-sans'},
  // The unicode.json of this package lists only Latin, although its one file is the whole font.
  {id: 'noto-sans-math', unicodeRange: 'U+0-10FFFF'},
  {id: 'noto-sans-sc'},
  {id: 'noto-sans-tc'},
  {id: 'noto-sans-jp', languagePattern: /[\p{sc=Hiragana}\p{sc=Katakana}]/u},
  {id: 'noto-sans-kr', languagePattern: /\p{sc=Hangul}/u},
  {id: 'noto-sans-symbols'},
  {id: 'noto-sans-symbols-2'},
];

export const openFontFile = memoize(path => openSync(path));

function defineFont(name, files, {unicodeRange, languagePattern}) {
  const getRangePattern = once(() => {
    const ranges = unicodeRange.replace(/(?:,?U\+)?([\da-f]+)/gi, '\\u{$1}');
    return new RegExp(`[${ranges}]`, 'u');
  });
  return {
    name,
    files,
    languagePattern,
    // The range may include absent characters, but avoids opening several hundred files.
    hasCharacter: character =>
      getRangePattern().test(character) &&
      openFontFile(files.normal).hasGlyphForCodePoint(character.codePointAt(0)),
  };
}

/** Fontsource splits a family into subset files, each of which is a font of its own here. */
function listSubsetFonts({id, ...options}) {
  const packageUrl = import.meta.resolve(`@fontsource/${id}/package.json`);
  const getPath = path => fileURLToPath(new URL(path, packageUrl));
  const readJson = path => JSON.parse(readFileSync(getPath(path)));
  const hasBold = readJson('metadata.json').weights.includes(BOLD_WEIGHT);
  return Object.entries(readJson('unicode.json')).map(
    ([subset, unicodeRange]) => {
      const name = `${id}-${subset.replace(/[[\]]/g, '')}`;
      const [normal, bold] = [400, hasBold ? BOLD_WEIGHT : 400].map(weight =>
        getPath(`files/${name}-${weight}-normal.woff`),
      );
      return defineFont(name, {normal, bold}, {unicodeRange, ...options});
    },
  );
}

export const DEFAULT_FONT = defineFont('Roboto', robotoFiles.Roboto, {
  unicodeRange: 'U+0-10FFFF',
});
export const FONTS = [DEFAULT_FONT, ...FAMILIES.flatMap(listSubsetFonts)];

/** Returns `findFont(grapheme)` for `document`: the first font that has all its characters, if any. */
export function createFontFinder(document) {
  const text = JSON.stringify(document);
  const matchesDocument = memoize(pattern => pattern?.test(text));
  const fonts = sortBy(FONTS, [
    font => font !== DEFAULT_FONT,
    font => !matchesDocument(font.languagePattern),
  ]);
  return memoize(grapheme =>
    fonts.find(font => [...grapheme].every(font.hasCharacter)),
  );
}
