// Debian's pymodbus as an eight-channel board with unit id 5, whose channel 7 is stuck off.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freeze } from '../../../../e2e/support/freeze.js';
import { waitFor } from '../../../../e2e/support/wait.js';

const SERVER = `
import sys
from pymodbus.datastore import ModbusSequentialDataBlock, ModbusServerContext, ModbusSlaveContext
from pymodbus.server import StartSerialServer, StartTcpServer
from pymodbus.transaction import ModbusRtuFramer
class Coils(ModbusSequentialDataBlock):
    def setValues(self, address, values):
        print(f"{address}={int(values[0])}", flush=True)
        if address != 6: super().setValues(address, values)
board = ModbusSlaveContext(co=Coils(0, [False] * 8), zero_mode=True)
shared = dict(context=ModbusServerContext(slaves={5: board}, single=False), ignore_missing_slaves=True)
if "rtu" in sys.argv[2]: shared["framer"] = ModbusRtuFramer
if sys.argv[1].isdigit(): StartTcpServer(address=("127.0.0.1", int(sys.argv[1])), allow_reuse_address=True, **shared)
else: StartSerialServer(port=sys.argv[1], baudrate=19200, **shared)
`;

function start(t, command, args) {
  const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'ignore'] });
  const exited = once(child, 'exit');
  const kill = () => (child.kill('SIGKILL'), exited);
  t.after(kill);
  return { child, kill };
}

/** `where` is a TCP port or a serial device, and `spec` says how frames are sent. */
export function startModbusServer(t, where, spec) {
  const { child, kill } = start(t, '/usr/bin/python3', ['-c', SERVER, String(where), spec]);
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  return {
    /** As 'coil=value', in order. */
    writes: () => output.split('\n').filter(Boolean),
    freeze: () => freeze(child),
    thaw: () => child.kill('SIGCONT'),
    kill,
  };
}

/** Two serial devices joined as by a cable. */
export async function startSerialCable(t) {
  const folder = mkdtempSync(join(tmpdir(), 'serial-'));
  const ends = { hubEnd: join(folder, 'hub'), boardEnd: join(folder, 'board') };
  const paths = Object.values(ends);
  start(
    t,
    'socat',
    paths.map((path) => `pty,raw,echo=0,link=${path}`),
  );
  t.after(() => rmSync(folder, { recursive: true }));
  await waitFor('the serial cable', () => paths.every((path) => existsSync(path)));
  return ends;
}
