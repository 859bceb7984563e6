import { Refusal } from '../../core/refusal.js';
import { PlayoutProcess } from './playoutProcess.js';
import { remoteSound } from './remoteSound.js';

/** A playout process that keeps dying is restarted no faster than this, unless a sound needs it. */
const RESTART_MS = 1000;

const NO_LOGGER = { warn() {}, error() {} };

/**
 * Opens the hub's sound outputs: `{ speaker: { target, volume }, radio? }`, where a target is `default`, a
 * device's name or `file:PATH`. A missing device fails only the checks and sounds that need it, and is tried
 * again for each of them.
 */
export async function openAudio({ outputs, logger = NO_LOGGER }) {
  const configured = Object.fromEntries(Object.entries(outputs).filter(([, settings]) => settings));
  const sounds = new Set();
  let playout = null;
  let isClosed = false;

  async function runningPlayout() {
    // The old process must let go of the devices before a new one can have them.
    if (playout && !playout.isUsable) await playout.ended;
    if (isClosed) throw new Refusal('output_lost');
    if (!playout?.isUsable) {
      playout = new PlayoutProcess({ outputs: configured, logger });
      playout.ended.then(() => setTimeout(() => runningPlayout().catch(() => {}), RESTART_MS).unref());
    }
    return playout;
  }

  async function check(output) {
    if (!configured[output]) throw new Refusal('output_lost');
    const running = await runningPlayout();
    const { cause = 'The playout process ended' } = await new Promise((resolve) => {
      running.startJob({ type: 'check', output }, (reply) => {
        resolve(reply);
        return true;
      });
    });
    if (cause === null) return;
    logger.warn({ output, cause }, 'A sound output does not work');
    throw new Refusal('output_lost');
  }

  /**
   * Readies a sound, and returns its handle (see remoteSound). The request is
   * `{ outputs, source, volume = 1, levelling = true, onSounding, onReport, onOutputLost }`, and a source one of:
   *
   * - `{ kind: 'live' }`, a microphone's Opus packets, or `{ kind: 'stream' }`, packets that are already level
   * - `{ kind: 'file', path, startSec, endSec, gainDb, mix }`
   * - `{ kind: 'test' }`, the chime, or `{ kind: 'code', system, digits }`
   */
  function prepare(request) {
    const sound = remoteSound(runningPlayout(), request, logger);
    sounds.add(sound);
    sound.done.then(() => sounds.delete(sound));
    return sound;
  }

  /** Sets an output's volume, from 0 to 1 of the one that it was opened with. */
  function setVolume(output, fraction) {
    if (!configured[output]) return;
    // Kept here too, for the next playout process.
    configured[output] = { ...configured[output], fraction };
    playout?.send({ type: 'setVolume', output, fraction });
  }

  async function close() {
    isClosed = true;
    for (const sound of sounds) sound.cut();
    await Promise.all([...sounds].map((sound) => sound.done));
    await playout?.close();
  }

  await Promise.allSettled(Object.keys(configured).map(check));
  return { check, prepare, setVolume, close };
}

/** Whether this computer's default sound device plays. */
export async function hasSoundCard() {
  const audio = await openAudio({ outputs: { speaker: { target: 'default' } } });
  const works = await audio.check('speaker').then(
    () => true,
    () => false,
  );
  await audio.close();
  return works;
}
