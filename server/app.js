import { resolve } from 'node:path';
import fastifyCompress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import Fastify, { LogController } from 'fastify';
import { Refusal } from '../core/refusal.js';
import { accountRoutes } from './accounts/routes.js';
import broadcasting from './broadcasting.js';
import { centralRoutes } from './central/routes.js';
import { deviceRoutes } from './devices/routes.js';
import { createDisk } from './disk.js';
import { sendRefusal } from './http/errors.js';
import { headers } from './http/headers.js';
import { healthRoute } from './http/health.js';
import { openApi } from './http/openApi.js';
import { rates } from './http/rates.js';
import { webApp } from './http/webApp.js';
import { IDLE_CONNECTION_MS, MAX_BODY_BYTES, scaledLimits, UPLOAD_LIFE_MS } from './limits.js';
import { logRoutes } from './log/routes.js';
import { storeLogBatches } from './log/store.js';
import { mailAlerts } from './mail/alerts.js';
import { createMailer } from './mail/mailer.js';
import { memberRoutes } from './members/routes.js';
import { mosqueRoutes } from './mosques/routes.js';
import { recordingRoutes } from './recordings/routes.js';
import { recordingsFolder } from './recordings/sendFile.js';
import { timetableRoutes } from './timetables/routes.js';

const SUBJECTS = [
  healthRoute,
  accountRoutes,
  mosqueRoutes,
  timetableRoutes,
  memberRoutes,
  centralRoutes,
  recordingRoutes,
  deviceRoutes,
  logRoutes,
  mailAlerts,
];

/** A city's list of followers is nearly a megabyte, and is polled on the link that carries the voice. */
const COMPRESSION = {
  threshold: 32 * 1024,
  encodings: ['gzip'],
  zlibOptions: { level: 1 },
  // Off the main thread, where it would hold up live frames.
  syncThreshold: 0,
  globalDecompression: false,
};

function sendNotFound(request, reply) {
  sendRefusal(new Refusal(request.url === '/' ? 'web_app_missing' : 'not_found'), request, reply);
}

/**
 * The whole server, not yet listening. The caller opens `db` and `redis`, and closes them after `app.close()`.
 * Options that are not named here go to `broadcasting`.
 */
export async function buildServer(options) {
  const { db, dataDir, redis = null, logger, now = Date.now, https, trustProxy = false } = options;
  const app = Fastify({
    https,
    trustProxy,
    loggerInstance: logger,
    // A thousand phones polling would fill the log.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: IDLE_CONNECTION_MS,
    requestTimeout: UPLOAD_LIFE_MS,
    frameworkErrors: sendRefusal,
  });
  app.decorate('db', db);
  app.decorate('recordingsDir', resolve(options.recordingsDir ?? recordingsFolder(dataDir)));
  app.decorate('redis', redis);
  app.decorate('now', now);
  app.decorate('limits', scaledLimits(options.limitScale, options.limits));
  app.decorate('disk', createDisk({ ...options, recordingsDir: app.recordingsDir }, app.limits));
  app.decorate('storeLog', async (batches) => {
    await app.disk.requireRoomForRows();
    return storeLogBatches(db, batches, { kept: app.limits.logEntriesPerMosque, nowMs: now() });
  });
  app.decorate('sendMail', options.smtp ? createMailer(options.smtp) : null);
  app.decorate('isBehindProxy', Boolean(trustProxy));
  app.decorateRequest('arrivedAtMs', 0);
  app.decorateRequest('session', null);
  app.decorateRequest('member', null);
  // Deadlines run from here, so that time spent waiting for the database counts.
  app.addHook('onRequest', async (request) => void (request.arrivedAtMs = performance.now()));
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(sendNotFound);

  await app.register(headers, { isEncrypted: Boolean(https || trustProxy) });
  await app.register(fastifyStatic, { serve: false });
  await app.register(rates);
  await app.register(openApi);
  await app.register(fastifyCompress, COMPRESSION);
  await app.register(broadcasting, options);
  for (const subject of SUBJECTS) await app.register(subject, { alertCheckMs: options.alertCheckMs });
  await app.register(webApp, { webDir: options.webDir });
  return app;
}
