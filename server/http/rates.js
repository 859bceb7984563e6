import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { Refusal } from '../../core/refusal.js';
import { findAccount } from '../accounts/users.js';
import { hashSecret } from '../secrets.js';

const REMEMBERED_KEYS = 50_000;

const KEY_PARTS = {
  address: (request) => normalizeIP(request.ip ?? ''),
  email: (request) => hashSecret(request.body.email),
  // The password being guessed at. A new one starts a new count, so a reset lets its owner in again.
  password: async ({ server, body: { email } }) =>
    hashSecret(`${email}/${(await findAccount(server.db, email))?.password_hash}`),
  user: (request) => request.session.userId,
};

/** Counts in its own scope, so that memory and Redis can each have a set of counters. */
async function createCounters(app, redis) {
  const counters = {};
  await app.register(async (scope) => {
    await scope.register(rateLimit, { global: false, redis, nameSpace: 'mosque-broadcast:rate:' });
    for (const [name, { per, max, windowMs }] of Object.entries(app.limits.rates)) {
      const keyGenerator = async (request) =>
        [name, ...(await Promise.all(per.map((part) => KEY_PARTS[part](request))))].join(':');
      counters[name] = scope.createRateLimit({
        max,
        timeWindow: windowMs,
        keyGenerator,
        cache: REMEMBERED_KEYS,
      });
    }
  });
  return counters;
}

/** Decorates `app.withinRates(names, request, reply, action)`. */
export const rates = fastifyPlugin(async (app) => {
  const local = await createCounters(app);
  const shared = app.redis && (await createCounters(app, app.redis));

  // While Redis is away each server counts for itself: people can still sign in, and guessing stays limited.
  function count(name, request, options) {
    const countLocally = () => local[name](request, options);
    return app.redis?.status === 'ready'
      ? shared[name](request, options).catch(countLocally)
      : countLocally();
  }

  app.decorate('withinRates', async (names, request, reply, action) => {
    // Counted before the action, or a burst of guesses would all pass before the first had failed.
    for (const name of names) {
      const { isExceeded, ttlInSeconds } = await count(name, request);
      if (!isExceeded) continue;
      reply.header('Retry-After', ttlInSeconds);
      throw new Refusal('rate_limited');
    }
    const result = await action();
    for (const name of names) {
      if (app.limits.rates[name].failuresOnly) await count(name, request, { refund: true });
    }
    return result;
  });
});
