import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { STATES, transition, TRANSITIONS, whyNot } from '../broadcastState.js';
import { can, COMMANDS, mayChangeMember, mayInvite, mayRemoveMember } from '../permissions.js';
import { PERMISSIONS, ROLES } from '../records.js';
import { Refusal } from '../refusal.js';
import { encodeFrame, encodeReceipt, framePacket, frameSequence } from '../protocol/frames.js';

const ADMIN = { userId: 'admin', role: 'admin', perms: [] };
const official = (...perms) => ({ userId: 'official', role: 'official', perms });
const hubIn = (broadcastState, more) => ({
  online: true,
  broadcastState,
  broadcast: { kind: 'live', userId: 'official' },
  hardware: { relays: 'real' },
  ...more,
});
const allowed = (hub, member) => COMMANDS.filter((command) => whyNot(command, hub, member) === null);

test('each state allows only its own commands', () => {
  const always = ['setDevice', 'putDayTable'];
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

test('a frame carries any sequence number and packet, and other bytes are not frames', () => {
  const property = fc.property(
    fc.nat(2 ** 32 - 1),
    fc.uint8Array({ minLength: 1, maxLength: 1275 }),
    (sequence, packet) => {
      const frame = encodeFrame(sequence, packet);
      assert.deepEqual([frameSequence(frame), framePacket(frame)], [sequence, packet]);
    },
  );
  fc.assert(property, { seed: 1448 });
  const others = [
    new Uint8Array(),
    encodeReceipt(1),
    encodeFrame(1, []),
    encodeFrame(1, new Uint8Array(1276)),
  ];
  assert.deepEqual(others.map(frameSequence), [-1, -1, -1, -1]);
});

test('a refusal from a newer peer keeps its text, and an unexpected error gives none away', () => {
  assert.equal(Refusal.fromJSON({ code: 'from_the_future', message: 'New reason' }).message, 'New reason');
  assert.doesNotMatch(JSON.stringify(Refusal.from(new Error('secret path'))), /secret/);
});
