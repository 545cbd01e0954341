import {createConnection} from 'node:net';
import {createError} from '@aisleworks/domain/common/errors.js';
import {attemptAsync, memoize, pick} from 'es-toolkit';
import {z} from 'zod';
import {sendToPrinter} from '../../src/services/printer/printer.js';
import {
  decodeLabelImage,
  renderLabelImage,
} from '../fakes/fakePrinterImages.js';
import {TEST_LOGINS} from '../testing/testLogins.js';
import {DEV_API_PREFIX, FAKE_PRINTER_ALIAS, PRINTER_MODES} from './devApi.js';
import {listSampleCodes} from './sampleCodes.js';

const VISIBLE_LABEL_COUNT = 8;
const VISIBLE_MESSAGE_COUNT = 3;

async function listLogins(db) {
  const logins = Object.entries(TEST_LOGINS).map(([role, {email}]) => ({
    role,
    email,
  }));
  const existingEmails = await db('users')
    .whereIn(
      'email',
      logins.map(login => login.email),
    )
    .pluck('email');
  return logins.filter(login => existingEmails.includes(login.email));
}

/** Adds the routes of the dev panel to a backend that does not listen yet. `printer` closes with it. */
export function registerDevRoutes({app, db, mailbox, warehouseId}, printer) {
  const getLabelImage = memoize(labelId => {
    const label = printer.labels.find(({id}) => id === labelId);
    if (!label) {
      throw createError('NOT_FOUND', {label: 'label'});
    }
    return renderLabelImage(label.zpl);
  });

  /** Connects only to the fake printer. Any other `address` is reported as unreachable. */
  async function forwardToPrinter({address, data}, response) {
    if (![FAKE_PRINTER_ALIAS, printer.address].includes(address)) {
      return {isSent: false};
    }
    function createSocket(options, onConnect) {
      const socket = createConnection(options, onConnect);
      // A page that closes abandons its connection attempt, as an app that exits does.
      response.on('close', () => socket.connecting && socket.destroy());
      return socket;
    }
    const [error] = await attemptAsync(() =>
      sendToPrinter(createSocket, printer.address, [data]),
    );
    return {isSent: !error};
  }

  async function registerRoutes(scope) {
    scope.get('/status', async () => ({
      printer: {
        address: printer.address,
        mode: printer.getMode(),
        labelCount: printer.labels.length,
        labels: printer.labels.slice(-VISIBLE_LABEL_COUNT).reverse(),
      },
      messages: mailbox.messages
        .slice(-VISIBLE_MESSAGE_COUNT)
        .reverse()
        .map(message => pick(message, ['to', 'subject', 'code', 'receivedAt'])),
      logins: await listLogins(db),
      sampleCodes: await listSampleCodes(db, warehouseId),
    }));

    scope.post('/printer/mode', {
      schema: {body: z.object({mode: z.enum(PRINTER_MODES)})},
      async handler({body}) {
        await printer.setMode(body.mode);
        return body;
      },
    });

    scope.post('/printer/data', {
      schema: {body: z.object({address: z.string(), data: z.string()})},
      handler: async ({body}, reply) => forwardToPrinter(body, reply.raw),
    });

    scope.get('/labels/:id/image', async ({params}, reply) => {
      const image = await getLabelImage(params.id);
      return reply.type('image/png').send(image);
    });

    scope.get('/labels/:id/code', async ({params}) => ({
      value: await decodeLabelImage(await getLabelImage(params.id)),
    }));
  }

  app.register(registerRoutes, {prefix: DEV_API_PREFIX});
  app.addHook('onClose', async () => printer.close());
}
