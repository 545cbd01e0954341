import pdfmake from 'pdfmake';
import fonts from 'pdfmake/fonts/Roboto.js';
import {buildDefinition} from './layout.js';

// Roboto covers Latin, Greek and Cyrillic.
pdfmake.setFonts(fonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path =>
  Object.values(fonts.Roboto).includes(path),
);

export default function renderPdf(document) {
  return pdfmake.createPdf(buildDefinition(document)).getBuffer();
}
