import { lockRow } from '../database/lockRow.js';
import { requireAccess } from '../http/route.js';
import { findMember } from './store.js';

/**
 * Runs `change(trx, member)` in a transaction that no other change to this mosque overlaps. The caller's access
 * is checked again inside it, since it may have been withdrawn while the request waited or uploaded.
 */
export function changeMosque(request, change, access = request.routeOptions.config.declaration.access) {
  const { mosqueId, userId } = request.member;
  return request.server.db.transaction().execute(async (trx) => {
    await lockRow(trx, 'mosques', mosqueId);
    return change(trx, requireAccess(await findMember(trx, mosqueId, userId), access));
  });
}
