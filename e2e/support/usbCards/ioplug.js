// alsa-lib's interface for drivers outside the kernel, from pcm_ioplug.h, and the system calls that one needs.
import koffi from 'koffi';

export const IOPLUG_VERSION = 0x010002;
/** The driver's pointer counts frames from the start, without wrapping at the buffer's end. */
export const FLAG_BOUNDARY = 4;
export const PARAMETER = {
  access: 0,
  format: 1,
  channels: 2,
  rate: 3,
  periodBytes: 4,
  bufferBytes: 5,
  periods: 6,
};

const callbackType = (result, ...more) => koffi.pointer(koffi.proto(result, ['void *', ...more]));
const unused = (...names) => Object.fromEntries(names.map((name) => [name, 'void *']));

export const CALLBACK_TYPES = {
  start: callbackType('int'),
  stop: callbackType('int'),
  pointer: callbackType('long'),
  transfer: callbackType('long', 'void *', 'ulong', 'ulong'),
  close: callbackType('int'),
  ...unused('hwParams', 'hwFree', 'swParams'),
  prepare: callbackType('int'),
  ...unused('drain', 'pause', 'resume', 'pollCount', 'pollDescriptors'),
  pollEvents: callbackType('int', 'void *', 'uint', 'void *'),
  ...unused('dump', 'delay', 'queryMaps', 'getMap', 'setMap'),
};
export const Callbacks = koffi.struct(CALLBACK_TYPES);
export const OpenFunction = callbackType('int', 'str', 'void *', 'void *', 'int', 'int');

export const Plugin = koffi.struct({
  ...{ version: 'uint', name: 'void *', flags: 'uint', pollFd: 'int', pollEvents: 'uint', mmap: 'uint' },
  ...{ callbacks: 'void *', data: 'void *', pcm: 'void *', stream: 'int', state: 'int' },
  ...{ written: 'ulong', played: 'ulong', nonblock: 'int', access: 'int', format: 'int' },
  ...{ channels: 'uint', rate: 'uint', periodFrames: 'ulong', bufferFrames: 'ulong' },
});

const asound = koffi.load('libasound.so.2');
export const alsa = {
  create: asound.func('int snd_pcm_ioplug_create(void *plugin, const char *name, int stream, int mode)'),
  allowList: asound.func('int snd_pcm_ioplug_set_param_list(void *plugin, int type, uint count, uint *list)'),
  allowRange: asound.func('int snd_pcm_ioplug_set_param_minmax(void *plugin, int type, uint min, uint max)'),
  setState: asound.func('int snd_pcm_ioplug_set_state(void *plugin, int state)'),
  findSetting: asound.func('int snd_config_search(void *config, const char *key, _Out_ void **found)'),
  readSetting: asound.func('int snd_config_get_ascii(void *config, _Out_ char **text)'),
};

const libc = koffi.load('libc.so.6');
export const system = {
  flock: libc.func('int flock(int fd, int operation)'),
  createTimer: libc.func('int timerfd_create(int clock, int flags)'),
  setTimer: libc.func('int timerfd_settime(int fd, int flags, long *times, void *old)'),
  read: libc.func('long read(int fd, void *bytes, ulong count)'),
  setScheduler: libc.func('int sched_setscheduler(int thread, int policy, int *priority)'),
};
