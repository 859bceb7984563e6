import { sql } from 'kysely';
import { Refusal } from '../../core/refusal.js';
import { PROTOCOL_VERSION } from '../../core/protocol/sockets.js';
import { route } from './route.js';

export async function healthRoute(app) {
  route(app, {
    method: 'GET',
    url: '/health',
    summary:
      'Answer 200 while the database is reachable, and 503 otherwise. Without Redis the status is degraded',
    access: 'public',
    reply: 'Health',
    async handler() {
      await sql`select 1`.execute(app.db).catch((cause) => {
        throw Object.assign(new Refusal('unhealthy'), { cause });
      });
      // Not 503: each server still serves its own hubs, and a load balancer would drop every one of them at once.
      const isRedisAway = app.redis && app.redis.status !== 'ready';
      return { status: isRedisAway ? 'degraded' : 'ok', protocolVersion: PROTOCOL_VERSION };
    },
  });
}
