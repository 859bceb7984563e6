// A centre and its followers: real hubs, spread over two real servers that share PostgreSQL and Redis.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startProcess } from './processes.js';
import { startPostgres, startRedis } from './services.js';
import { startStack } from './stack.js';

/**
 * @param followers options of `startStack`, by each mosque's name. One with a `radio` is put in radio mode. The
 *   first, third and so on are on the second server.
 * @param onClose is given each function that clears something away, to be called last first
 * @returns the stacks by name, with the first server's as `centre`
 */
export async function startTown(followers, onClose) {
  const dir = await mkdtemp(join(tmpdir(), 'mosque-town-'));
  onClose(() => rm(dir, { recursive: true, force: true, maxRetries: 3 }));
  const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  onClose(() => Promise.all([postgres.stop(), redis.stop()]));

  const serverArgs = [
    '--database',
    postgres.url,
    '--redis',
    redis.url,
    '--recordings',
    join(dir, 'recordings'),
  ];
  const second = startProcess(['server', '--port', '0', '--data', join(dir, 'server'), ...serverArgs]);
  onClose(() => second.stop());
  const centre = await startStack({ serverArgs, name: 'centre' });
  onClose(() => centre.close());
  const urls = [await second.printed(/Listening on (\S+)\n/), centre.url];

  const { code } = await centre.admin.api.createFollowCode(centre.mosque.id);
  const town = { centre };
  for (const [index, [name, options]] of Object.entries(followers).entries()) {
    const follower = (town[name] = await centre.addMosque({ name, serverUrl: urls[index % 2], ...options }));
    await follower.admin.api.followCentre(follower.mosque.id, code);
    if (options.radio) await follower.admin.hub.setMode('radio');
    await follower.waitForStatus({ hasSettings: true });
  }
  return town;
}
