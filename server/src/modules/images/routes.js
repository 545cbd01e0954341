import {createError} from '@aisleworks/domain/common/errors.js';
import {
  createImageError,
  IMAGE_MEDIA_TYPES,
  MAX_IMAGE_BYTES,
} from '@aisleworks/domain/features/images/images.js';
import {z} from 'zod';
import {runInTransaction} from '../../database/transactions.js';
import {idParamsSchema} from '../../records/recordRoutes.js';
import {findImage, IMAGE_KINDS, replaceImage} from './repository.js';
import {scaleImage} from './scaleImage.js';

const IMAGE_CONTENT = Object.fromEntries(
  IMAGE_MEDIA_TYPES.map(mediaType => [
    mediaType,
    {schema: z.string().meta({format: 'binary'})},
  ]),
);

function registerImageKind(app, name, kind) {
  const {table, label} = kind.repository;
  const path = `/${table}/:id/${name}`;
  const writeSchema = {params: idParamsSchema, response: {204: z.null()}};

  async function storeImage({user, params}, reply, image) {
    await runInTransaction(app.db, trx =>
      replaceImage(trx, user, kind, params.id, image),
    );
    return reply.code(204).send();
  }

  app.get(path, {
    config: {permission: 'lookup'},
    schema: {
      summary: `Read the ${name} of one ${label}`,
      params: idParamsSchema,
      querystring: z.object({
        size: z.enum(['full', 'thumbnail']).default('full'),
      }),
      response: {200: {description: 'Image', content: IMAGE_CONTENT}},
    },
    async handler({params, query}, reply) {
      const image = await findImage(app.db, kind, params.id, query.size);
      if (!image) {
        throw createError('NOT_FOUND', {label: name});
      }
      return reply.type(image.mediaType).send(image.content);
    },
  });

  app.put(path, {
    config: {permission: 'manage'},
    bodyLimit: MAX_IMAGE_BYTES,
    schema: {
      summary: `Set the ${name} of one ${label}`,
      description: `The body is a JPEG or PNG file. It is scaled down to ${kind.maxSide} pixels.`,
      ...writeSchema,
    },
    errorHandler(error) {
      throw error.statusCode === 413
        ? createImageError('IMAGE_TOO_LARGE')
        : error;
    },
    handler: async (request, reply) =>
      storeImage(
        request,
        reply,
        await scaleImage(request.body ?? Buffer.alloc(0), kind),
      ),
  });

  app.delete(path, {
    config: {permission: 'manage'},
    schema: {summary: `Remove the ${name} of one ${label}`, ...writeSchema},
    handler: (request, reply) => storeImage(request, reply, null),
  });
}

export default function registerImageRoutes(app) {
  // The bytes decide the format. Every body must be a Buffer, because sharp reads a string as a file path.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    {parseAs: 'buffer'},
    async (request, body) => body,
  );
  for (const [name, kind] of Object.entries(IMAGE_KINDS)) {
    registerImageKind(app, name, kind);
  }
}
