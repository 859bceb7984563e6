import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { Refusal } from '../core/refusal.js';
import { Cluster } from './cluster/cluster.js';
import { hubRoutes } from './hubs/routes.js';
import { Switchboard } from './hubs/switchboard.js';
import { serveAudiences } from './live/audience.js';
import { Relays } from './live/relays.js';
import { liveRoutes } from './live/routes.js';
import { requireServerKey } from './serverKey.js';
import { socketLimits } from './sockets/limits.js';
import { serveSockets } from './sockets/serve.js';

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

/** Joins the sockets, the hubs and the live relays. Decorates `app.hubs` and `app.live`. */
export default fastifyPlugin(async (app, options) => {
  const limits = socketLimits(options.limitScale, options.socketLimits);
  const { db, now, storeLog, recordingsDir, log: logger } = app;
  const cluster = new Cluster(app.redis, logger);
  const hubs = new Switchboard({ db, cluster, storeLog, limits, now, logger });
  const live = new Relays({ db, cluster, hubs, recordingsDir, limits, now, logger });
  const closeAudiences = serveAudiences(cluster, hubs.links, limits.writesPerFrame);
  app.decorate('hubs', hubs);
  app.decorate('live', live);
  app.addHook('onReady', () => cluster.start());
  // Before the sockets close, so that each hub hears why its broadcast breaks off.
  app.addHook('preClose', () => live.close());
  app.addHook('onClose', async () => {
    closeAudiences();
    await hubs.close();
    await cluster.close();
  });

  const countUnpaired = await limitPerAddress(app, limits.newHubsPerMinute);
  async function admitUnpaired(request, { serverKey }) {
    await countUnpaired(request);
    await requireServerKey(request, serverKey);
  }
  await serveSockets(app, limits, {
    onHub: (peer, hello, request) => hubs.links.accept(peer, hello, () => admitUnpaired(request, hello)),
    onSender: (peer, start) => live.acceptSender(peer, start),
  });
  hubRoutes(app);
  liveRoutes(app);
});
