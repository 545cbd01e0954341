import {parseArgs} from 'node:util';
import {pick} from 'es-toolkit';
import {createServer as createViteServer} from 'vite';
import {loadEnvironment} from '../../server/src/config.js';
import {loadDemoCompany} from '../demo/loadDemoCompany.js';
import {startFakePrinter} from '../fakes/fakePrinter.js';
import {createBackend} from '../testing/backend.js';
import {dropDatabase, getDatabaseUrl} from '../testing/database.js';
import {TEST_LOGINS} from '../testing/testLogins.js';
import {DEV_API_PREFIX} from './devApi.js';
import {registerDevRoutes} from './devRoutes.js';
import {createDevViteConfig} from './web/viteConfig.js';

const HOST = '127.0.0.1';

async function startDevelopment() {
  const {
    values: {empty, reset},
  } = parseArgs({
    options: {empty: {type: 'boolean'}, reset: {type: 'boolean'}},
  });
  const databaseUrl = getDatabaseUrl(empty ? 'dev_empty' : 'dev');
  if (reset) {
    await dropDatabase(databaseUrl);
  }
  const backend = await createBackend({
    databaseUrl,
    environment: pick(loadEnvironment(), ['WEBHOOK_ALLOWED_ADDRESSES']),
  });
  const printer = await startFakePrinter({
    port: Number(process.env.FAKE_PRINTER_PORT ?? 0),
  });
  registerDevRoutes(backend, printer);
  const apiUrl = await backend.app.listen({
    host: HOST,
    port: Number(process.env.PORT ?? 3000),
  });
  if (!empty && !(await backend.db('items').first('id'))) {
    console.log('Loading the demo company…');
    await loadDemoCompany(backend, {hasHistory: true});
  }
  backend.mailbox.events.on('message', ({to, subject, code}) =>
    console.log(`Mail to ${to}: ${subject}${code ? ` is ${code}` : ''}`),
  );

  const vite = await createViteServer({
    ...createDevViteConfig({isDevelopment: true}),
    configFile: false,
    clearScreen: false,
    server: {host: HOST, proxy: {'/api': apiUrl, [DEV_API_PREFIX]: apiUrl}},
  });
  await vite.listen();

  const logins = Object.entries(TEST_LOGINS).filter(
    ([role]) => !empty || role === 'manager',
  );
  console.log(
    [
      '',
      `App       ${vite.resolvedUrls.local[0]}`,
      `API       ${apiUrl}/api`,
      `API docs  ${apiUrl}/api/docs`,
      `Printer   ${printer.address} (fake; the dev page already uses it)`,
      '',
      'Test logins (the sign-in code appears here and in the dev panel):',
      ...logins.map(([role, {email}]) => `  ${role.padEnd(11)} ${email}`),
      '',
    ].join('\n'),
  );
}

startDevelopment().catch(error => {
  console.error(error.message);
  process.exit(1);
});
