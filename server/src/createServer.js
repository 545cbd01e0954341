import {readFileSync} from 'node:fs';
import {MAX_JSON_BYTES} from '@aisleworks/domain/common/limits.js';
import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import helmet from 'helmet';
import {connectDatabase} from './database/connection.js';
import {shareRoundTrips} from './database/runSql.js';
import {loadModuleExports} from './loadModules.js';
import {createMailer} from './mailer.js';
import {registerAccessControl} from './plugins/accessControl.js';
import {registerAdmissionControl} from './plugins/admission.js';
import {registerBackgroundTasks} from './plugins/backgroundTasks.js';
import {registerCommitMonitor} from './plugins/commitMonitor.js';
import {registerErrorHandler, sendError} from './plugins/errorHandler.js';
import {registerMetrics} from './plugins/metrics.js';
import {registerOpenApi} from './plugins/openapi.js';
import {registerProtocolCheck} from './plugins/protocolVersion.js';
import RequestLogController from './plugins/RequestLogController.js';
import {acceptEmptyJsonBodies, compilersFactory} from './plugins/validation.js';

const CONTENT_SECURITY_DIRECTIVES = {
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  upgradeInsecureRequests: null,
};

/**
 * Creates the Fastify instance. The caller migrates and closes `db`.
 * `webRoot` is the directory of the browser build, served at `/`.
 */
export async function createServer({config, db, webRoot, logStream}) {
  const app = Fastify({
    logger: {level: config.LOG_LEVEL, stream: logStream},
    logController: new RequestLogController(),
    // `true` trusts only the adjacent proxy; trusting every hop would let clients choose their IP.
    trustProxy:
      config.TRUST_PROXY === true
        ? (address, hopIndex) => hopIndex === 0
        : config.TRUST_PROXY,
    https: config.TLS_CERT_FILE && {
      cert: readFileSync(config.TLS_CERT_FILE),
      key: readFileSync(config.TLS_KEY_FILE),
    },
    bodyLimit: MAX_JSON_BYTES,
    // Importing the modules can exceed the default of 10 s on a busy machine.
    pluginTimeout: 0,
    routerOptions: {maxParamLength: 1600},
    frameworkErrors: sendError,
    // Fastify's own 503 lacks the API's error form. The request is served, and its connection closed.
    return503OnClosing: false,
    schemaController: {compilersFactory},
  });
  app.decorate('config', config);
  app.decorate('db', {getter: () => db});
  // Sign-in checks, postings and syncs have their own pool, which office work cannot exhaust.
  const floorDb = shareRoundTrips(connectDatabase(config.DATABASE_URL));
  app.decorate('floorDb', {getter: () => floorDb});
  app.addHook('onClose', () => floorDb.destroy());
  app.decorate('mailer', createMailer(config));

  acceptEmptyJsonBodies(app);
  registerErrorHandler(app);
  registerCommitMonitor(app);
  await registerBackgroundTasks(app);
  // Built once here, because @fastify/helmet would parse the policy again for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {directives: CONTENT_SECURITY_DIRECTIVES},
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,

    zlibOptions: {level: 3},
    globalDecompression: false,
  });
  if (config.METRICS_KEY) {
    registerMetrics(app, config.METRICS_KEY);
  }
  await registerOpenApi(app);

  await app.register(
    async api => {
      registerProtocolCheck(api);
      registerAccessControl(api);
      registerAdmissionControl(api);
      for (const registerRoutes of await loadModuleExports('routes.js')) {
        api.register(async scope => registerRoutes(scope));
      }
    },
    {prefix: '/api'},
  );
  if (webRoot) {
    await app.register(fastifyStatic, {root: webRoot});
  }
  return app;
}
