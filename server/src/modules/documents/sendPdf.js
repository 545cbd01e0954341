import {deburr} from 'es-toolkit';
import {z} from 'zod';
import {createDisconnectSignal} from '../../createDisconnectSignal.js';
import {renderDocument, renderDocuments} from './pdf/renderDocument.js';

/** The `schema.response` of a route that calls `sendPdf`. */
export const PDF_RESPONSE = {
  200: {
    description: 'PDF document',
    content: {'application/pdf': {schema: z.string().meta({format: 'binary'})}},
  },
};

/** Returns an ASCII file name, which is safe in a header and on every file system. */
export function getPdfFileName({title, number}) {
  return `${deburr(`${title} ${number}`).replace(/[^\w-]+/g, '-')}.pdf`;
}

function sendPdfContent(reply, fileName, pdf) {
  return reply
    .type('application/pdf')
    .header('Content-Disposition', `inline; filename="${fileName}"`)
    .send(pdf);
}

/** Replies with `document`, which `renderDocument` describes. */
export async function sendPdf(reply, document) {
  return sendPdfContent(
    reply,
    getPdfFileName(document),
    await renderDocument(document, {signal: createDisconnectSignal(reply)}),
  );
}

export async function sendMergedPdf(reply, documents) {
  return sendPdfContent(
    reply,
    'documents.pdf',
    await renderDocuments(documents, {signal: createDisconnectSignal(reply)}),
  );
}
