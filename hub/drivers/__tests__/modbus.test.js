import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { freePort } from '../../../e2e/support/services.js';
import { waitFor } from '../../../e2e/support/wait.js';
import { openRelayBoard } from '../index.js';
import { startModbusServer, startSerialCable } from './support/modbusServer.js';

const WIRINGS = {
  async TCP() {
    const port = await freePort();
    return { where: port, spec: `modbus-tcp://127.0.0.1:${port}?unit=5` };
  },
  async 'RTU over TCP'() {
    const port = await freePort();
    return { where: port, spec: `modbus-rtu-tcp://127.0.0.1:${port}?unit=5` };
  },
  async RTU(t) {
    const { hubEnd, boardEnd } = await startSerialCable(t);
    return { where: boardEnd, spec: `modbus-rtu:${hubEnd}?baud=19200&unit=5` };
  },
};

const answers = (board) => waitFor('the board to answer', () => board.check().then(() => true));

describe('relays on pymodbus', { concurrency: 3 }, () => {
  for (const [name, wire] of Object.entries(WIRINGS)) {
    it(`over ${name}`, async (t) => {
      const { where, spec } = await wire(t);
      const board = openRelayBoard(spec);
      let server = startModbusServer(t, where, spec);
      await answers(board);
      assert.deepEqual(server.writes(), [], 'opening switched a relay');

      await t.test('switch in the order asked, channel 1 being coil 0', async () => {
        await Promise.all([board.set(1, true), board.set(8, true), board.set(1, false)]);
        await waitFor('the coil writes', () => server.writes().join() === '0=1,7=1,0=0');
        assert.deepEqual([await board.read(1), await board.read(8)], [false, true]);
      });

      await t.test('name a stuck relay and a missing channel', async () => {
        await assert.rejects(board.set(7, true), { code: 'relay_did_not_switch' });
        for (const channel of [0, 9, 17]) {
          await assert.rejects(board.set(channel, true), { code: 'no_such_channel' });
        }
      });

      await t.test('give up on a frozen board, and never send what was still waiting', async () => {
        await server.freeze();
        const calls = [board.read(1), board.read(2), board.set(3, true)];
        await Promise.all(calls.map((call) => assert.rejects(call, { code: 'relay_no_answer' })));
        server.thaw();
        await answers(board);
        assert.ok(!server.writes().includes('2=1'));
      });

      await t.test('work again after the board restarts', async () => {
        await server.kill();
        await assert.rejects(board.read(1), { code: 'relay_no_answer' });
        server = startModbusServer(t, where, spec);
        await answers(board);
        await board.set(2, true);
        await waitFor('the coil writes', () => server.writes().join() === '1=1');
      });
      await board.close();
    });
  }
});

it('names a serial adapter that is not plugged in', async () => {
  await assert.rejects(openRelayBoard('modbus-rtu:/no/such/adapter').check(), ({ code, cause }) => {
    assert.match(cause.message, /no\/such\/adapter/);
    return code === 'relay_no_answer';
  });
});
