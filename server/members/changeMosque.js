import { requireSession } from '../accounts/sessions.js';
import { lockRow } from '../database/lockRow.js';
import { requireAccess } from '../http/route.js';
import { findMember } from './store.js';

/**
 * Runs `change(trx, member)` in a transaction that no other change to this mosque, or to `otherMosqueId`, overlaps.
 * The caller's sign-in and access are checked again inside it, since either may have ended while the request
 * waited or uploaded.
 */
export function changeMosque(request, change, options = {}) {
  const { access = request.routeOptions.config.declaration.access, otherMosqueId } = options;
  const { mosqueId, userId } = request.member;
  return request.server.db.transaction().execute(async (trx) => {
    for (const id of [mosqueId, otherMosqueId].filter(Boolean).sort()) await lockRow(trx, 'mosques', id);
    await requireSession(trx, request.session);
    return change(trx, requireAccess(await findMember(trx, mosqueId, userId), access));
  });
}
