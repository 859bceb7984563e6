// What `hub check` and `hub setup` try.
import { access, constants, readdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApi } from '../client/api.js';
import { parseCode } from '../hub/audio/sources/code.js';
import { openRelayBoard } from '../hub/drivers/index.js';
import { checkRadio, testKeying } from '../hub/drivers/radio/installerTools.js';
import { machineClock } from '../hub/time/machineClock.js';
import { explain } from './explain.js';
import { checkRadioFlags } from './hubFlags.js';
import { requireProgram } from './requireProgram.js';
import { CHIME, openTrialAudio } from './trialAudio.js';

/** Between the codes, so that a receiver can be heard to open. */
const OPEN_MS = 1000;

const pathOf = (target) => /^file:(.*)/.exec(target)?.[1];

export const checkServer = ({ server, insecureHttp }) =>
  createApi({ server, allowInsecure: insecureHttp }).checkServer();

/** Both at once, as the hub has them. A file is opened only to sound on it, since a running hub may be writing it. */
function openOutputs({ speaker, speakerVolume, radio, radioVolume, sound, key }) {
  const output = (target, percent, willSound) =>
    target && (willSound || !pathOf(target)) && { target, volume: percent / 100 };
  return openTrialAudio({
    speaker: output(speaker, speakerVolume, sound),
    radio: output(radio, radioVolume, key),
  });
}

function checkOutput(audio, output, target) {
  return pathOf(target) ? access(dirname(pathOf(target)), constants.W_OK) : audio.check(output);
}

async function checkSpeaker(audio, { speaker, sound }) {
  await checkOutput(audio, 'speaker', speaker);
  if (sound) await audio.play('speaker', CHIME);
}

async function checkKeyer(audio, settings) {
  const { ptt, frequency, key, sound, leadIn, tail, radioOpen, radioClose } = settings;
  await checkRadio(ptt, frequency);
  checkRadioFlags(settings);
  if (!key) return;
  await testKeying(ptt, frequency, async () => {
    await sleep(leadIn);
    if (radioOpen) await audio.play('radio', parseCode(radioOpen));
    await (sound ? audio.play('radio', CHIME) : sleep(OPEN_MS));
    if (radioClose) await audio.play('radio', parseCode(radioClose));
    await sleep(tail);
  });
}

/** The check of each setting. */
const CHECKS = {
  server: (_, settings) => checkServer(settings),
  speaker: checkSpeaker,
  radio: (audio, settings) =>
    checkOutput(audio, 'radio', settings.radio).then(() => checkRadioFlags(settings)),
  ptt: checkKeyer,
  // Not closed: that would let go of GPIO lines that a running hub holds.
  relays: (_, { relays, relaysActiveLow }) => openRelayBoard(relays, { activeLow: relaysActiveLow }).check(),
};

/** What works now, and may not after a reboot. */
async function findRisks({ speaker, radio, relays, rigctld, trustClock }) {
  const isUnsteady = (card) => /^default$|hw:(CARD=)?\d|CARD=\w+_\d\b/.test(card);
  const clocks = await readdir('/sys/class/rtc').catch(() => []);
  return [
    [speaker, radio].some((card) => isUnsteady(card) && (radio || card !== 'default')) &&
      'These names can pass to another card at a reboot. See "Keeping the cards\' names" in wiring.md',
    /\/dev\/tty(USB|ACM)/.test(`${relays} ${rigctld}`) &&
      'Serial adapters can swap numbers at a reboot, and then key the transmitter. Use /dev/serial/by-id',
    clocks.length > 1 &&
      'Linux sets its time only from the first hardware clock. See "The clock" in hub.md if that has no battery',
    !trustClock &&
      !(await machineClock.hasHardwareTime()) &&
      'No hardware clock has the time, so after a reboot without internet no adhan is called',
  ].filter(Boolean);
}

/** Calls `report(outcome, text)` with `ok`, `FAILED`, `skipped` or `warning`. Resolves to whether nothing failed. */
export async function checkHub(settings, report) {
  let hasPassed = true;
  async function attempt(label, check) {
    try {
      await check();
      report('ok', label);
    } catch (error) {
      report('FAILED', `${label}: ${explain(error)}`);
      hasPassed = false;
    }
  }

  await attempt('ffmpeg', () => requireProgram('ffmpeg'));
  const audio = await openOutputs(settings);
  for (const [name, check] of Object.entries(CHECKS)) {
    if (settings[name]) await attempt(`${name} ${settings[name]}`, () => check(audio, settings));
    else report('skipped', `${name}: --${name} is not set`);
  }
  await audio.close();
  for (const risk of await findRisks(settings)) report('warning', risk);
  return hasPassed;
}
