import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { Refusal } from '../core/refusal.js';
import { sendRefusal } from './http/errors.js';
import { rates } from './http/rates.js';
import hubs from './hubs/index.js';
import { IDLE_CONNECTION_MS, MAX_BODY_BYTES, scaledLimits, UPLOAD_LIFE_MS } from './limits.js';

/**
 * The whole server, not yet listening. The caller opens `db` and `redis`, and closes them after `app.close()`.
 * Options that are not named here go to the hubs plugin.
 */
export async function buildServer(options) {
  const { db, dataDir, redis = null, logger, now = Date.now, https, trustProxy = false } = options;
  const app = Fastify({
    https,
    trustProxy,
    loggerInstance: logger,
    // A thousand phones polling would fill the log.
    disableRequestLogging: true,
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: IDLE_CONNECTION_MS,
    requestTimeout: UPLOAD_LIFE_MS,
    frameworkErrors: sendRefusal,
  });
  app.decorate('db', db);
  app.decorate('dataDir', resolve(dataDir));
  app.decorate('redis', redis);
  app.decorate('now', now);
  app.decorate('limits', scaledLimits(options.limitScale, options.limits));
  app.decorateRequest('session', null);
  app.decorateRequest('member', null);
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) => sendRefusal(new Refusal('not_found'), request, reply));

  await app.register(fastifyStatic, { serve: false });
  await app.register(rates);
  await app.register(hubs, options);
  return app;
}
