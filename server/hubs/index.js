import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { Refusal } from '../../core/refusal.js';
import { socketLimits } from './limits.js';
import { hubRoutes } from './routes.js';
import { serveSockets } from './sockets.js';
import { Switchboard } from './switchboard.js';

async function limitPerAddress(app, perMinute) {
  let count;
  await app.register(async (scope) => {
    await scope.register(rateLimit, { global: false });
    count = scope.createRateLimit({ max: perMinute, timeWindow: 60_000 });
  });
  return async (request) => {
    if ((await count(request)).isExceeded) throw new Refusal('rate_limited');
  };
}

/** Everything between the server and the hubs. Decorates `app.hubs` with the Switchboard. */
export default fastifyPlugin(async (app, options) => {
  const limits = socketLimits(options.limitScale, options.socketLimits);
  const { db, redis, now, log: logger } = app;
  const hubs = new Switchboard({
    db,
    redis,
    now,
    logger,
    limits,
    logEntriesKept: app.limits.logEntriesPerMosque,
  });
  app.decorate('hubs', hubs);
  app.decorate('live', { accessChanged: (change) => hubs.sessionsEnded(change) });
  app.addHook('onReady', () => hubs.start());
  app.addHook('onClose', () => hubs.close());

  const admitUnpaired = await limitPerAddress(app, limits.newHubsPerMinute);
  await serveSockets(app, limits, {
    onHub: (peer, hello, request) => hubs.links.accept(peer, hello, () => admitUnpaired(request)),
    onSender: (peer, start) => hubs.acceptSender(peer, start),
  });
  hubRoutes(app);
});
