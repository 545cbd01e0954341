import {pick} from 'es-toolkit';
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

function typesetDocument(document) {
  return typesetDefinition(
    buildDefinition(document),
    createFontFinder(document),
  );
}

export default function renderPdf(document) {
  return pdfmake.createPdf(typesetDocument(document)).getBuffer();
}

/** Returns the `pdf` whose footers state `statedPageCounts`, and the `pageCounts` that the documents took. */
async function renderSections(documents, statedPageCounts) {
  const definitions = documents.map(typesetDocument);
  const pageCounts = documents.map(() => 0);
  const content = definitions.map((definition, index) => ({
    ...pick(definition, ['pageSize', 'pageMargins']),
    section: definition.content,
    footer(pageNumber) {
      // pdfmake may lay the pages out more than once.
      if (pageNumber === 1) {
        pageCounts.fill(0);
      }
      pageCounts[index] += 1;
      return definition.footer(pageCounts[index], statedPageCounts[index]);
    },
  }));
  const info = {...definitions[0].info, title: documents[0].title};
  const pdf = await pdfmake
    .createPdf({...definitions[0], info, content})
    .getBuffer();
  return {pdf, pageCounts};
}

/** pdfmake counts only the pages of the whole file, so documents of several pages need a second pass. */
export async function renderMergedPdf(documents) {
  const {pdf, pageCounts} = await renderSections(
    documents,
    documents.map(() => 1),
  );
  return pageCounts.every(count => count === 1)
    ? pdf
    : (await renderSections(documents, pageCounts)).pdf;
}
