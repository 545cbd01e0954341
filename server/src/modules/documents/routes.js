import {
  codeField,
  emailField,
  idField,
  makeOptional,
  timestampField,
  versionField,
} from '@aisleworks/domain/common/fields.js';
import {documentEmailSchema} from '@aisleworks/domain/features/documents/documents.js';
import {z} from 'zod';
import {createPageSchema} from '../../records/paging.js';
import {idParamsSchema} from '../../records/recordRoutes.js';
import {DOCUMENT_TYPES} from './documentTypes.js';
import {emailDocument, previewEmail} from './emailDocument.js';
import {loadDocument} from './loadDocument.js';
import {findDocumentsByNumber, NUMBERED_COLLECTIONS} from './lookup.js';
import {registerMergedPdfRoute} from './mergedPdfRoute.js';
import {PDF_RESPONSE, sendPdf} from './sendPdf.js';

function registerPdfRoute(app, type) {
  app.get(type.path, {
    config: {permission: type.permission},
    schema: {
      summary: `Render one ${type.label} as PDF`,
      params: idParamsSchema,
      querystring: z.object({...type.queryShape}),
      response: PDF_RESPONSE,
    },
    async handler({user, params, query}, reply) {
      const {document} = await loadDocument(
        app.db,
        user,
        type,
        params.id,
        query,
      );
      return sendPdf(reply, document);
    },
  });
}

function registerEmailRoutes(app, type) {
  app.get(type.email.path, {
    config: {permission: type.permission},
    schema: {
      summary: `Read the recipient, unprintable characters and last e-mail of one ${type.label}`,
      params: idParamsSchema,
      response: {
        200: z.object({
          to: z.string().nullable(),
          unprintableCharacters: z.array(z.string()),
          lastEmail: z
            .object({
              to: z.string(),
              state: z.enum(['sending', 'sent', 'failed', 'unconfirmed']),
              startedAt: timestampField,
            })
            .nullable(),
        }),
      },
    },
    handler: ({user, params}) => previewEmail(app.db, user, type, params.id),
  });

  app.post(type.email.path, {
    config: {permission: type.permission},
    schema: {
      summary: `E-mail one ${type.label} as PDF`,
      description:
        '`to` defaults to the partner’s address. A draft is issued only after the mail server has accepted the message. Repeating a request with its `id` sends no second message.',
      params: idParamsSchema,
      body: documentEmailSchema.extend({
        id: idField.optional(),
        to: makeOptional(emailField),
        allowsUnprintable: z.boolean().optional(),
        isFirstOnly: z
          .boolean()
          .optional()
          .describe('Answers 409 when the document has been e-mailed before.'),
        version: versionField.optional(),
      }),
      response: {200: z.object({to: z.email(), status: z.string().optional()})},
    },
    handler: ({user, params, body}) =>
      emailDocument(app, user, type, params.id, body),
  });
}

export default function registerDocumentRoutes(app) {
  for (const type of Object.values(DOCUMENT_TYPES)) {
    registerPdfRoute(app, type);
    if (type.repository.numberPrefix) {
      registerMergedPdfRoute(app, type);
    }
    if (type.email) {
      registerEmailRoutes(app, type);
    }
  }

  app.get('/documents', {
    config: {permission: 'lookup'},
    schema: {
      summary: 'Find quotes and orders by their number or a carton’s number',
      querystring: z.object({number: codeField}),
      response: {
        200: createPageSchema(
          z.object({
            collection: z.enum(NUMBERED_COLLECTIONS),
            id: idField,
            number: z.string(),
            status: z.string(),
          }),
        ),
      },
    },
    handler: async ({user, query}) => ({
      data: await findDocumentsByNumber(app.db, user, query.number),
      nextCursor: null,
    }),
  });
}
