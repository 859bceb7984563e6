import { sql } from 'kysely';
import { Refusal } from '../../core/refusal.js';
import { PROTOCOL_VERSION } from '../../core/wire.js';
import { route } from './route.js';

export async function healthRoute(app) {
  route(app, {
    method: 'GET',
    url: '/health',
    summary: 'Answer 200 while the database and Redis are reachable, and 503 otherwise',
    access: 'public',
    reply: 'Health',
    async handler() {
      await sql`select 1`.execute(app.db).catch((cause) => {
        throw Object.assign(new Refusal('unhealthy', { service: 'database' }), { cause });
      });
      if (app.redis && app.redis.status !== 'ready') throw new Refusal('unhealthy', { service: 'Redis' });
      return { status: 'ok', protocolVersion: PROTOCOL_VERSION };
    },
  });
}
