import assert from 'node:assert/strict';
import { it } from 'node:test';
import { openRelayBoard } from '../index.js';
import { parseBoardSpec, parseKeyerSpec } from '../specs.js';

it('reads keyers as people type them', () => {
  assert.deepEqual(parseKeyerSpec(' RIGCTLD://LocalHost/ '), {
    kind: 'rigctld',
    host: 'localhost',
    port: 4532,
    ptt: 'on',
  });
  assert.deepEqual(parseKeyerSpec('rigctld://[::1]:٤٥٣٣?PTT=Data'), {
    kind: 'rigctld',
    host: '::1',
    port: 4533,
    ptt: 'data',
  });
  for (const chip of ['0', 'gpiochip0', '/dev/gpiochip0']) {
    const expected = { kind: 'gpio', chip: 'gpiochip0', lines: [17], activeLow: true };
    assert.deepEqual(parseKeyerSpec(`gpio:${chip}/17?active-low`), expected);
  }
});

it('reads boards as people type them', () => {
  assert.deepEqual(parseBoardSpec('gpio:gpiochip0/5, 6 ,13').lines, [5, 6, 13]);
  assert.deepEqual(
    parseBoardSpec(
      'modbus-rtu:/dev/serial/by-id/usb-1a86_USB2.0-Serial-if00-port0?Baud=19200&parity=Even&unit=255&channels=4',
    ),
    {
      kind: 'modbus-rtu',
      path: '/dev/serial/by-id/usb-1a86_USB2.0-Serial-if00-port0',
      unitId: 255,
      channelCount: 4,
      baudRate: 19_200,
      parity: 'even',
      stopBits: 1,
    },
  );
});

it('says what is wrong with a spec, and what to type', () => {
  for (const [parse, spec, message] of [
    [parseKeyerSpec, 'localhost:4532', /Give one of: rigctld:\/\/HOST:PORT/],
    [parseKeyerSpec, 'rigctld://radio:99999', /port must be a whole number/],
    [parseKeyerSpec, 'gpio:17', /gpiochip0\/17/],
    [parseKeyerSpec, 'gpio:0/17,18', /at most 1 line/],
    [parseKeyerSpec, 'gpio:--help/17', /needs a chip/],
    [parseBoardSpec, 'gpio:0/5,5', /given twice/],
    [parseBoardSpec, 'gpio:0/5,', /a line must be/],
    [parseBoardSpec, 'modbus-rtu:', /serial device/],
    [parseBoardSpec, 'modbus-tcp://board?slave=2', /no setting "slave".*unit, channels/],
  ]) {
    assert.throws(() => parse(spec), message);
  }
  assert.throws(() => openRelayBoard('modbus-tcp://board', { activeLow: true }), /for GPIO/);
});

it('labels a simulated board, which remembers its relays', async () => {
  const board = openRelayBoard('simulated');
  await board.set(16, true);
  assert.deepEqual([board.simulated, await board.read(15), await board.read(16)], [true, false, true]);
});
