import {deburr} from 'es-toolkit';
import {z} from 'zod';
import {renderDocument} from './pdf/renderDocument.js';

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

/** Replies with `document`, which `renderDocument` describes. */
export async function sendPdf(reply, document) {
  const pdf = await renderDocument(document);
  return reply
    .type('application/pdf')
    .header(
      'Content-Disposition',
      `inline; filename="${getPdfFileName(document)}"`,
    )
    .send(pdf);
}
