import { redeemSchema } from '../../core/schemas.js';
import { route } from '../http/route.js';
import { changeMosque } from '../members/changeMosque.js';
import { readMosque } from '../mosques/store.js';
import { createFollowerTimes } from './followerTimes.js';
import * as links from './store.js';

const CODE_RATES = ['change', 'wrongCode', 'wrongCodeAtAddress'];

function centreRoutes(app, linkEnded) {
  const todaysTimes = createFollowerTimes(app.db, app.now);

  route(app, {
    method: 'POST',
    url: '/mosques/:id/follow-code',
    summary:
      'Make a code with which any number of mosques can follow this one, for 7 days. It replaces the last',
    access: 'admin',
    rates: ['change'],
    reply: 'FollowCode',
    handler: (request) =>
      changeMosque(request, (trx, { mosqueId }) => links.createFollowCode(trx, mosqueId, app.now())),
  });

  route(app, {
    method: 'DELETE',
    url: '/mosques/:id/follow-code',
    summary: 'Withdraw the follow code. Mosques that already follow go on',
    access: 'admin',
    rates: ['change'],
    handler: (request) =>
      changeMosque(request, (trx, { mosqueId }) => links.withdrawFollowCode(trx, mosqueId)),
  });

  route(app, {
    method: 'GET',
    url: '/mosques/:id/followers',
    summary: "List the mosques that follow this one, with today's prayer times",
    access: 'central',
    reply: ['Follower'],
    async handler({ member }) {
      const followers = await links.listFollowers(app.db, member.mosqueId);
      const times = await todaysTimes(followers);
      const online = await app.hubs.onlineHubs(followers.map(({ hubId }) => hubId));
      return followers.map(({ id, name, hubId }, index) => {
        return { id, name, online: online.has(hubId), times: times[index] };
      });
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/mosques/:id/followers/:followerId',
    summary: 'Remove a follower, and end a running call there. It needs a new code to follow again',
    access: 'admin',
    rates: ['change'],
    async handler(request) {
      const { id: centreId, followerId } = request.params;
      await changeMosque(request, (trx) => links.removeFollower(trx, centreId, followerId), {
        otherMosqueId: followerId,
      });
      await linkEnded(centreId, followerId);
    },
  });
}

function followerRoutes(app, linkEnded) {
  const centreToFollow = (db, { member, body }) =>
    links.centreToFollow(db, member.mosqueId, body.code, app.now());

  route(app, {
    method: 'POST',
    url: '/mosques/:id/centre/preview',
    summary: 'Read the name of the centre that a follow code belongs to',
    access: 'admin',
    rates: CODE_RATES,
    body: redeemSchema,
    reply: 'Centre',
    handler: (request) => centreToFollow(app.db, request),
  });

  route(app, {
    method: 'PUT',
    url: '/mosques/:id/centre',
    summary: "Follow a centre, which can then sound through this mosque's hub",
    access: 'admin',
    rates: CODE_RATES,
    body: redeemSchema,
    reply: 'Mosque',
    async handler(request) {
      async function follow(trx, admin) {
        // Read again under the locks: either mosque may have been linked meanwhile.
        await links.follow(trx, admin.mosqueId, (await centreToFollow(trx, request)).id, app.limits);
        return readMosque(app, admin, trx);
      }
      const { id: otherMosqueId } = await centreToFollow(app.db, request);
      const mosque = await changeMosque(request, follow, { otherMosqueId });
      await app.hubs.pushConfig(mosque.id);
      return mosque;
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/mosques/:id/centre',
    summary: 'Stop following the centre, and end a running call here',
    access: 'admin',
    rates: ['change'],
    reply: 'Mosque',
    async handler(request) {
      const { mosqueId } = request.member;
      const centreId = await changeMosque(request, (trx) => links.leaveCentre(trx, mosqueId));
      if (centreId) await linkEnded(centreId, mosqueId);
      return readMosque(app, request.member);
    },
  });
}

export async function centralRoutes(app) {
  async function linkEnded(centreId, followerId) {
    await Promise.all([app.live.accessChanged({ mosqueId: centreId }), app.hubs.pushConfig(followerId)]);
  }
  centreRoutes(app, linkEnded);
  followerRoutes(app, linkEnded);
}
