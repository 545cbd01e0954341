import {parentPort} from 'node:worker_threads';
import pdfmake from 'pdfmake';
import fonts from 'pdfmake/fonts/Roboto.js';
import {buildDefinition} from './layout.js';

// Roboto covers Latin, Greek and Cyrillic.
pdfmake.setFonts(fonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path =>
  Object.values(fonts.Roboto).includes(path),
);

// An uncaught error ends this thread and is emitted by its Worker.
parentPort.on('message', async document => {
  parentPort.postMessage(
    await pdfmake.createPdf(buildDefinition(document)).getBuffer(),
  );
});
