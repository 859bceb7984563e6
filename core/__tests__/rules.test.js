import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { STATES, transition, TRANSITIONS, whyNot } from '../broadcastState.js';
import { can, COMMANDS, mayChangeMember, mayInvite, mayRemoveMember } from '../permissions.js';
import { PERMISSIONS, ROLES } from '../records.js';
import { Refusal } from '../refusal.js';

const ADMIN = { userId: 'admin', role: 'admin', perms: [] };
const official = (...perms) => ({ userId: 'official', role: 'official', perms });
const hubIn = (broadcastState, more) => ({
  online: true,
  broadcastState,
  broadcast: ['idle', 'error'].includes(broadcastState) ? null : { kind: 'live', userId: 'official' },
  hardware: { relays: 'real' },
  ...more,
});
const allowed = (hub, member) => COMMANDS.filter((command) => whyNot(command, hub, member) === null);

test('each state allows only its own commands', () => {
  const always = ['setVolume', 'setDevice', 'putDayTable'];
  assert.deepEqual(Object.fromEntries(STATES.map((state) => [state, allowed(hubIn(state), ADMIN)])), {
    idle: ['goLive', 'play', 'soundTest', 'setMode', ...always],
    connecting: ['stop', ...always],
    live: ['stop', ...always],
    playing: ['stop', ...always],
    error: ['acknowledge', ...always],
  });
  assert.throws(() => transition('live', 'start'), /cannot happen while live/);
});

test('a listener and a stranger can do nothing, and nobody can with the hub offline', () => {
  for (const state of STATES) {
    assert.deepEqual([...allowed(hubIn(state), official()), ...allowed(hubIn(state), null)], []);
    assert.equal(whyNot('goLive', hubIn(state, { online: false }), ADMIN), 'hub_unreachable');
  }
  assert.deepEqual(allowed(hubIn('idle'), official('play')), ['play', 'soundTest']);
});

test('who may stop what', () => {
  const members = {
    admin: ADMIN,
    manager: { ...official('manageUsers'), userId: 'manager' },
    muezzin: official('live'),
    player: { ...official('play'), userId: 'player' },
  };
  const stoppers = (broadcast) =>
    Object.keys(members).filter((name) => !whyNot('stop', hubIn('live', { broadcast }), members[name]));
  assert.deepEqual(stoppers({ userId: 'official' }), ['admin', 'manager', 'muezzin']);
  assert.deepEqual(stoppers({ userId: 'another admin', userIsAdmin: true }), ['admin']);
  assert.deepEqual(stoppers({ userId: null }), ['admin', 'muezzin', 'player']);
});

test('calling the followers takes `central` beside the permission to broadcast', () => {
  const call = (command, ...perms) => whyNot(command, hubIn('idle'), official(...perms), { to: 'all' });
  assert.deepEqual([call('goLive', 'live', 'central'), call('play', 'play', 'central')], [null, null]);
  for (const perms of [['live'], ['central'], ['play', 'central']])
    assert.equal(call('goLive', ...perms), 'not_permitted');
});

test('the diagram in the manual has every transition', () => {
  const diagram = readFileSync(new URL('../../docs/states.md', import.meta.url), 'utf8');
  for (const [state, events] of Object.entries(TRANSITIONS)) {
    for (const [event, next] of Object.entries(events))
      assert.ok(diagram.includes(`${state} --> ${next}: ${event}`));
  }
});

test('managing users never gives anyone more than the manager holds, or touches an admin', () => {
  const perms = fc.subarray(PERMISSIONS);
  const standing = fc.record({ role: fc.constantFrom(...ROLES), perms });
  const property = fc.property(perms, standing, standing, (held, before, after) => {
    const [manager, target] = [official(...held), { userId: 'target', ...before }];
    const gained = PERMISSIONS.filter((permission) => can(after, permission) && !can(before, permission));
    if (mayChangeMember(manager, target, after)) {
      assert.ok(held.includes('manageUsers') && before.role === 'official' && after.role === 'official');
      assert.ok(gained.every((permission) => held.includes(permission)));
    }
    if (mayInvite(manager, after.perms))
      assert.ok(after.perms.every((permission) => held.includes(permission)));
    assert.equal(
      mayRemoveMember(manager, target),
      held.includes('manageUsers') && before.role === 'official',
    );
  });
  fc.assert(property, { seed: 1448, numRuns: 2000 });
});

test('a refusal from a newer peer keeps its text, and an unexpected error gives none away', () => {
  assert.equal(Refusal.fromJSON({ code: 'from_the_future', message: 'New reason' }).message, 'New reason');
  assert.doesNotMatch(JSON.stringify(Refusal.from(new Error('secret path'))), /secret/);
});
