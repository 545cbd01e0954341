import pdfmake from 'pdfmake';
import {createFontFinder, FONTS} from './fonts.js';
import {buildDefinition} from './layout.js';
import {typesetDefinition} from './typeset.js';

const FONT_PATHS = new Set(FONTS.flatMap(font => Object.values(font.files)));

pdfmake.setFonts(
  Object.fromEntries(FONTS.map(font => [font.name, font.files])),
);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => FONT_PATHS.has(path));

export {listUnprintableGraphemes} from './graphemes.js';

export default function renderPdf(document) {
  const definition = typesetDefinition(
    buildDefinition(document),
    createFontFinder(document),
  );
  return pdfmake.createPdf(definition).getBuffer();
}
