import {defineErrors} from '@aisleworks/domain/common/errors.js';
import {idField} from '@aisleworks/domain/common/fields.js';
import {formatQty} from '@aisleworks/domain/common/format.js';
import {MAX_MERGED_DOCUMENT_COUNT} from '@aisleworks/domain/common/limits.js';
import {sumBy, uniq} from 'es-toolkit';
import {z} from 'zod';
import {loadDocument} from './loadDocument.js';
import {PDF_RESPONSE, sendMergedPdf} from './sendPdf.js';

/** Layout time grows with the rows, and one PDF delays all others. */
const MAX_MERGED_ROW_COUNT = 5000;

const createMergeError = defineErrors({
  MERGED_PDF_TOO_LARGE: [
    413,
    'These documents have more than {{maxRowCount}} lines together. Print fewer at a time.',
  ],
});

const querySchema = z.object({
  ids: z
    .string()
    .transform(list => list.split(','))
    .pipe(
      z
        .array(idField)
        .max(
          MAX_MERGED_DOCUMENT_COUNT,
          `Print at most ${MAX_MERGED_DOCUMENT_COUNT} documents at a time.`,
        ),
    )
    .describe('Record ids, separated by commas, in the order of the pages.'),
  dryRun: z
    .stringbool()
    .optional()
    .describe('Answers 204 instead of the PDF when all can be printed.'),
});

/** Registers the route that prints several records of a document `type`: its path without `/:id`. */
export function registerMergedPdfRoute(app, type) {
  app.get(type.path.replace('/:id', ''), {
    config: {permission: type.permission},
    schema: {
      summary: `Render several ${type.label}s as one PDF`,
      querystring: querySchema,
      response: {...PDF_RESPONSE, 204: z.null()},
    },
    async handler({user, query}, reply) {
      const documents = [];
      let rowCount = 0;
      for (const id of uniq(query.ids)) {
        const {document} = await loadDocument(app.db, user, type, id, {});
        documents.push(document);
        rowCount += sumBy(document.tables, table => table.rows.length);
        if (rowCount > MAX_MERGED_ROW_COUNT) {
          throw createMergeError('MERGED_PDF_TOO_LARGE', {
            maxRowCount: formatQty(MAX_MERGED_ROW_COUNT),
          });
        }
      }
      return query.dryRun
        ? reply.code(204).send()
        : sendMergedPdf(reply, documents);
    },
  });
}
