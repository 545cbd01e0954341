import {parseInput} from '@aisleworks/domain/common/errors.js';
import {
  getProtocolError,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
} from '@aisleworks/domain/common/protocol.js';
import {z} from 'zod';

const versionSchema = z.coerce.number().int().positive();

/**
 * Compares the protocol version of an app's request with the server's. An outdated app may only use
 * routes with `config.acceptsOutdatedApps`: those that sign it in and upload its queue.
 */
export function registerProtocolCheck(app) {
  app.addHook('onRequest', async (request, reply) => {
    reply.header(PROTOCOL_HEADER, PROTOCOL_VERSION);
    const header = request.headers[PROTOCOL_HEADER];
    const error =
      header &&
      getProtocolError({
        appVersion: parseInput(versionSchema, header),
        serverVersion: PROTOCOL_VERSION,
      });
    if (
      error &&
      !(
        error.code === 'APP_OUTDATED' &&
        request.routeOptions.config.acceptsOutdatedApps
      )
    ) {
      throw error;
    }
  });
}
