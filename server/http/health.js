import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { PROTOCOL_VERSION } from '../../core/protocol/sockets.js';
import { Refusal } from '../../core/refusal.js';
import { toRefusal } from './errors.js';
import { route } from './route.js';

const DATABASE_WAIT_MS = 2000;

async function requireDatabase(db) {
  const silence = sleep(DATABASE_WAIT_MS, null, { ref: false }).then(() => {
    throw new Error('The database did not answer');
  });
  await Promise.race([sql`select 1`.execute(db), silence]).catch((cause) => {
    throw Object.assign(new Refusal('unhealthy'), { cause });
  });
}

export async function healthRoute(app) {
  route(app, {
    method: 'GET',
    url: '/health',
    summary:
      'Answer 200 while the database answers, and 503 otherwise. With any trouble the status is degraded',
    access: 'public',
    reply: 'Health',
    async handler() {
      await requireDatabase(app.db);
      // Not 503: broadcasts still work, and a load balancer would drop every server at once.
      const troubles = [];
      if (app.redis && app.redis.status !== 'ready') troubles.push('redis_away');
      await Promise.all([app.disk.requireRoomForUpload(), app.disk.requireRoomForRows()]).catch((error) =>
        troubles.push(toRefusal(error).code),
      );
      return { status: troubles.length > 0 ? 'degraded' : 'ok', troubles, protocolVersion: PROTOCOL_VERSION };
    },
  });
}
