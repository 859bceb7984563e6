import { Refusal } from '../../core/refusal.js';

/** From the file system, SQLite and PostgreSQL. */
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

/** What to tell the caller about any error. An unexpected one stays behind as the refusal's `cause`. */
export function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (DISK_FULL_CODES.includes(error.code)) return Object.assign(new Refusal('disk_full'), { cause: error });
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 416) return new Refusal('bad_range');
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal('malformed');
  return Refusal.from(error);
}

export function sendRefusal(error, request, reply) {
  const refusal = toRefusal(error);
  if (refusal.cause)
    request.log.error({ err: refusal.cause, route: request.routeOptions?.url }, 'A request failed');
  reply.code(refusal.status).type('application/json').send(refusal.toJSON());
}
