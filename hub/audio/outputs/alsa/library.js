// The few calls of alsa-lib that a hub needs. ALSA itself resolves a device's name, so no card is taken for another.
import { constants } from 'node:os';
import koffi from 'koffi';
import { SAMPLE_RATE } from '../../../../core/audioFormat.js';

/** Most USB cards take nothing but 16-bit stereo. */
export const CHANNELS = 2;
const [STREAM_PLAYBACK, MODE_NONBLOCK, FORMAT_S16_LE, ACCESS_RW_INTERLEAVED] = [0, 1, 2, 3];
const ALL_CARDS = -1;
const { EAGAIN, EINVAL, EPIPE } = constants.errno;
/** The machine was suspended. Node has no name for this one. */
const ESTRPIPE = 86;

const library = koffi.load('libasound.so.2');
const alsa = {
  open: library.func('int snd_pcm_open(_Out_ void **pcm, const char *name, int stream, int mode)'),
  setParams: library.func(
    'int snd_pcm_set_params(void *pcm, int format, int access, uint channels, uint rate, int resample, uint latencyUs)',
  ),
  getParams: library.func('int snd_pcm_get_params(void *pcm, _Out_ ulong *buffer, _Out_ ulong *period)'),
  wait: library.func('int snd_pcm_wait(void *pcm, int timeoutMs)'),
  write: library.func('long snd_pcm_writei(void *pcm, const int16_t *frames, ulong count)'),
  drop: library.func('int snd_pcm_drop(void *pcm)'),
  close: library.func('int snd_pcm_close(void *pcm)'),
  explain: library.func('const char *snd_strerror(int error)'),
  hints: library.func('int snd_device_name_hint(int card, const char *kind, _Out_ void **hints)'),
  readHint: library.func('snd_device_name_get_hint', koffi.disposable('str'), ['void *', 'str']),
  freeHints: library.func('int snd_device_name_free_hint(void *hints)'),
};

const SCHED_RR = 2;
const setScheduler = koffi
  .load('libc.so.6')
  .func('int sched_setscheduler(int id, int policy, int *priority)');

/** For the calling thread alone. Does nothing where the account may not. */
export const setRealTimePriority = (priority) => setScheduler(0, SCHED_RR, [priority]);

/** The card played all that it had, and stays stopped until it is prepared again. */
export class Underrun extends Error {}

function checked(result) {
  if (result === -EPIPE || result === -ESTRPIPE) throw new Underrun();
  if (result < 0) throw new Error(alsa.explain(result));
  return result;
}

/** One playback stream. Its calls block the thread that makes them. */
export class Pcm {
  #name;
  #handle = null;

  constructor(name) {
    this.#open(name);
  }

  #open(name) {
    const handle = [null];
    checked(alsa.open(handle, name, STREAM_PLAYBACK, MODE_NONBLOCK));
    [this.#name, this.#handle] = [name, handle[0]];
  }

  /** Empties the card, which starts once its buffer is full. Returns the sizes that it granted. */
  prepare(bufferMs) {
    alsa.drop(this.#handle);
    const format = [FORMAT_S16_LE, ACCESS_RW_INTERLEAVED, CHANNELS, SAMPLE_RATE];
    const result = alsa.setParams(this.#handle, ...format, 1, bufferMs * 1000);
    if (result === -EINVAL && !this.#name.startsWith('plug')) {
      // The card takes another format, to which ALSA's plug layer converts.
      this.close();
      this.#open(`plug:"${this.#name}"`);
      return this.prepare(bufferMs);
    }
    checked(result);
    const [buffer, period] = [[0], [0]];
    checked(alsa.getParams(this.#handle, buffer, period));
    return { bufferSamples: buffer[0], periodSamples: period[0] };
  }

  /** False if the time ran out. An error counts as room, since only a write tells reliably which error it is. */
  waitForRoom(timeoutMs) {
    return alsa.wait(this.#handle, timeoutMs) !== 0;
  }

  /** Returns how many of the interleaved frames the card took. */
  write(frames) {
    const result = alsa.write(this.#handle, frames, frames.length / CHANNELS);
    return result === -EAGAIN ? 0 : checked(result);
  }

  close() {
    if (this.#handle) alsa.close(this.#handle);
    this.#handle = null;
  }
}

/** What `aplay -L` lists. No device is opened, so busy ones are there too. */
export function listPlaybackDevices() {
  const list = [null];
  checked(alsa.hints(ALL_CARDS, 'pcm', list));
  const hintAt = (index) => koffi.decode(list[0], index * koffi.sizeof('void *'), 'void *');
  const devices = [];
  for (let index = 0; hintAt(index); index++) {
    const [name, text, direction] = ['NAME', 'DESC', 'IOID'].map((id) => alsa.readHint(hintAt(index), id));
    if (name === 'null' || direction === 'Input') continue;
    devices.push({ name, description: text?.split('\n')[0] ?? '' });
  }
  alsa.freeHints(list[0]);
  return devices;
}
