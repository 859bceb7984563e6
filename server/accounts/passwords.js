import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { Refusal } from '../../core/refusal.js';

/** One of OWASP's equivalent settings, chosen for its 16 MiB. Each hash records its own, so this can rise. */
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;
/** Half of Node's thread pool, so that files are still read and written during a rush of sign-ins. */
const HASHES_AT_ONCE = 2;

const format = ({ N, r, p }, salt, key) => ['scrypt', N, r, p, salt, key].join('$');

/** Checked when there is no account, so that a refusal takes as long either way. It matches no password. */
const NOBODY = format(COST, 'none', Buffer.alloc(KEY_BYTES).toString('base64'));

export function createPasswords({ maxWaiting }) {
  const inTurn = pLimit(HASHES_AT_ONCE);

  function derive(password, salt, cost) {
    if (inTurn.pendingCount >= maxWaiting) throw new Refusal('server_busy');
    // Keyboards encode the same accented or Arabic letters in different ways.
    return inTurn(() => promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, cost));
  }

  return {
    async hash(password) {
      const salt = randomBytes(16).toString('base64');
      return format(COST, salt, (await derive(password, salt, COST)).toString('base64'));
    },

    async matches(password, stored = NOBODY) {
      const [, N, r, p, salt, key] = stored.split('$');
      const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
      return timingSafeEqual(derived, Buffer.from(key, 'base64'));
    },
  };
}
