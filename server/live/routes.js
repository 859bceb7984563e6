import { Refusal } from '../../core/refusal.js';
import { route } from '../http/route.js';

export function liveRoutes(app) {
  route(app, {
    method: 'GET',
    url: '/mosques/:id/calls/:broadcastId',
    summary: 'How a call to followers is going, or went, in each mosque',
    access: 'central',
    reply: 'Call',
    async handler({ member, params }) {
      const call = await app.live.calls.read(member.mosqueId, params.broadcastId);
      if (!call) throw new Refusal('not_found');
      return call;
    },
  });
}
