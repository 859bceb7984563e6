import { constants, gzip } from 'node:zlib';

/** Smaller replies are not worth the server's time. A city's list of followers is nearly a megabyte. */
const SMALLEST_LENGTH = 32 * 1024;

/** An onSend hook that gzips a long JSON reply, off the main thread. */
export function compressLongReply(request, reply, payload, done) {
  if (typeof payload !== 'string' || payload.length < SMALLEST_LENGTH) return done(null, payload);
  reply.header('Vary', 'Accept-Encoding');
  if (!/\bgzip\s*(,|$)/.test(request.headers['accept-encoding'])) return done(null, payload);
  reply.header('Content-Encoding', 'gzip');
  gzip(payload, { level: constants.Z_BEST_SPEED }, done);
}
