// Anyone may register, but only a mosque stores anything, and a mosque needs a hub. The key decides who may add one.
import { Refusal } from '../core/refusal.js';
import { cleanCode } from '../core/typed.js';
import { countRows } from './database/countRows.js';
import { isLoopback } from './loopback.js';
import { hashSecret, newCode } from './secrets.js';

const PROXY_HEADERS = ['x-forwarded-for', 'forwarded', 'x-real-ip', 'via'];

const hashKey = (typed) => hashSecret(cleanCode(typed));

export const hasServerKey = async (db) => (await countRows(db, 'server_keys', {})) > 0;

/** Replaces the key, which is stored only as a hash. Hubs that are paired do not need it. */
export async function newServerKey(db) {
  const key = `${newCode()}${newCode()}`.match(/.{4}/g).join('-');
  await db.transaction().execute(async (trx) => {
    await trx.deleteFrom('server_keys').execute();
    await trx
      .insertInto('server_keys')
      .values({ key_hash: hashKey(key) })
      .execute();
  });
  return key;
}

/** Behind a proxy every connection comes from loopback, so there none is taken to be from this machine. */
function isFromThisMachine({ server, socket, headers }) {
  const isProxied = server.isBehindProxy || PROXY_HEADERS.some((name) => name in headers);
  return !isProxied && isLoopback(socket.remoteAddress ?? '');
}

/** Refuses the hub that made this request unless it may be given a pairing code. */
export async function requireServerKey(request, key) {
  if (isFromThisMachine(request)) return;
  if (!key) throw new Refusal('server_key_needed');
  if ((await countRows(request.server.db, 'server_keys', { key_hash: hashKey(String(key)) })) === 0)
    throw new Refusal('wrong_server_key');
}
