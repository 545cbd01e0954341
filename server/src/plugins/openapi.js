import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';

const errorSchema = z.object({
  error: z.string(),
  code: z.string(),
  details: z.looseObject({}),
});

function describeRoute(input) {
  const {schema, url, route} = input;
  const permission = route.config?.permission;
  return jsonSchemaTransform({
    ...input,
    schema: {
      hide: !permission,
      tags: [url.split('/')[2]],
      ...(permission === 'public' && {security: []}),
      ...schema,
      response: {...schema?.response, default: errorSchema},
    },
  });
}

/** Serves the OpenAPI document, generated from the routes' zod schemas, and a browser for it. */
export async function registerOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Aisleworks API', version: '2.0.0'},
      components: {
        securitySchemes: {bearerToken: {type: 'http', scheme: 'bearer'}},
      },
      security: [{bearerToken: []}],
    },
    transform: describeRoute,
  });
  await app.register(swaggerUi, {
    routePrefix: '/api/docs',
    theme: {title: 'Aisleworks API'},
    uiConfig: {layout: 'BaseLayout', docExpansion: 'none'},
  });
  app.get('/api/openapi.json', async () => app.swagger());
}
