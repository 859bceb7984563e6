import { setTimeout as sleep } from 'node:timers/promises';
import { refusalFor } from '../calls.js';
import { createRigctldConnection } from './rigctldConnection.js';

// From rig_errcode_e in Hamlib's rig.h. Any other code means that rigctld cannot reach the radio.
const OK = 0;
const [EINVAL, ENIMPL, ERJCTED, ENAVAIL, EDOM] = [1, 4, 9, 11, 17];
const UNSUPPORTED = [ENIMPL, ENAVAIL];
const DECLINED = [EINVAL, ERJCTED, EDOM];

/** Hamlib's ptt_t. A radio keyed for data takes its sound from the rear socket, not from the microphone. */
const KEY_COMMANDS = { on: 'T 1', mic: 'T 2', data: 'T 3' };

/** Radios round to their tuning step; the narrowest channels are 6250 Hz apart. */
const FREQUENCY_TOLERANCE_HZ = 100;
const READ_BACK_TRIES = 5;
const READ_BACK_PAUSE_MS = 150;

export function openRigctldRadio({ host, port, ptt }, frequencyMHz) {
  const connection = createRigctldConnection({ host, port });
  const frequencyHz = frequencyMHz ? Math.round(frequencyMHz * 1e6) : null;
  let lastCommandedOn = false;

  async function send(command, signal) {
    const reply = await connection.send(command, signal);
    if ([OK, ...UNSUPPORTED, ...DECLINED].includes(reply.code)) return reply;
    throw new Error(`rigctld cannot reach the radio: Hamlib error ${reply.code} for "${command}"`);
  }

  /** Null where the radio has no way to tell. */
  async function read(command, signal) {
    const { code, value } = await send(command, signal);
    if (UNSUPPORTED.includes(code)) return null;
    if (code !== OK || Number.isNaN(value)) throw new Error(`No value for "${command}": Hamlib code ${code}`);
    return value;
  }

  async function tune(signal) {
    if (frequencyHz === null) return;
    const isRight = (hz) => hz !== null && Math.abs(hz - frequencyHz) <= FREQUENCY_TOLERANCE_HZ;
    if (isRight(await read('f', signal))) return;

    const { code } = await send(`F ${frequencyHz}`, signal);
    const nowHz = await read('f', signal);
    // A radio that can be neither tuned nor asked is on whatever channel its installer set.
    if (isRight(nowHz) || (nowHz === null && !DECLINED.includes(code))) return;
    const found = nowHz === null ? 'The radio' : `The radio is on ${nowHz / 1e6} MHz and`;
    throw refusalFor('radio_wrong_frequency', `${found} would not tune to ${frequencyMHz} MHz`);
  }

  async function isKeyed(signal) {
    const state = await read('t', signal);
    return state === null ? lastCommandedOn : state !== 0;
  }

  /** Some radios take a moment to change over. */
  async function readsBack(on, signal) {
    for (let tries = 1; (await isKeyed(signal)) !== on; tries += 1) {
      if (tries === READ_BACK_TRIES) return false;
      await sleep(READ_BACK_PAUSE_MS, null, { signal });
    }
    return true;
  }

  return {
    isKeyed,
    tune,

    async check(signal) {
      await isKeyed(signal);
      await tune(signal);
    },

    async key(signal) {
      const { code } = await send(KEY_COMMANDS[ptt], signal);
      if (code !== OK) {
        throw refusalFor('radio_did_not_key', `Hamlib error ${code}: check rigctld's --ptt-type`);
      }
      lastCommandedOn = true;
      if (!(await readsBack(true, signal))) throw refusalFor('radio_did_not_key', 'It reads back as unkeyed');
    },

    async unkey(signal) {
      const { code } = await send('T 0', signal);
      // The other codes that get here say that this radio has no keying at all.
      if (code === ERJCTED) throw new Error('The radio rejected the command to unkey');
      lastCommandedOn = false;
      if (!(await readsBack(false, signal))) throw new Error('The radio still reads back as keyed');
    },

    close: connection.close,
  };
}
