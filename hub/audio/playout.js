// The playout process. It owns the outputs, so that nothing the hub does can hold up the sound, and so that
// a sound driver that crashes or hangs cannot take the hub with it. playoutProcess.js is its other end.
import { readOrders } from './orders.js';
import { OutputSlot } from './outputs/outputSlot.js';
import { raisePriority } from './priority.js';
import { Sound } from './sound.js';

/** Live frames are written as they arrive, so this pace adds no delay. */
const TICK_MS = 20;
const HEARTBEAT_MS = 500;

const slots = new Map();
const sounds = new Map();

/** For each output, the installer's `ceiling` and the `fraction` of it that the mosque has chosen. */
const volumes = new Map();

const NO_SLOT = { acquire: () => Promise.reject(new Error('This hub has no such output')) };

// The callback takes the error of writing to a hub that has just died; 'disconnect' follows.
const send = (message) => process.send(message, () => {});

const HANDLERS = {
  configure({ outputs }) {
    for (const [name, settings] of Object.entries(outputs)) {
      const slot = new OutputSlot(
        settings,
        ({ failure }) => send({ type: 'lost', output: name, cause: failure.message }),
        (bufferMs) => send({ type: 'resized', output: name, bufferMs }),
      );
      slots.set(name, slot);
      volumes.set(name, { ceiling: settings.volume ?? 1, fraction: settings.fraction ?? 1 });
      // A device that is missing now is tried again, and reported, when it is next needed.
      slot.acquire().catch(() => {});
    }
  },

  async check({ id, output }) {
    const cause = await slots
      .get(output)
      .acquire()
      .then(
        () => null,
        (error) => error.message,
      );
    send({ type: 'checked', id, cause });
  },

  setVolume: ({ output, fraction }) => (volumes.get(output).fraction = fraction),

  prepare({ id, outputs: names, source, volume = 1, levelling = true }) {
    const outputs = names.map((name) => ({
      name,
      slot: slots.get(name) ?? NO_SLOT,
      volume() {
        const { ceiling, fraction } = volumes.get(name);
        // Receivers must hear their code however quiet the broadcast is.
        return source.kind === 'code' ? ceiling : ceiling * fraction * volume;
      },
    }));
    const sound = new Sound({ outputs, source, levelling }, (type, fields) => {
      if (type === 'done') sounds.delete(id);
      send({ type, id, ...fields });
    });
    sounds.set(id, sound);
  },

  command: ({ id, command, output }) => sounds.get(id)?.command(command, output),

  async close() {
    await Promise.allSettled([...slots.values()].map((slot) => slot.output?.close()));
    process.exit();
  },
};

function tick() {
  const playedBy = {};
  for (const [name, slot] of slots) playedBy[name] = slot.collect();
  for (const sound of sounds.values()) sound.tick(playedBy);
}

function beat() {
  send({ type: 'alive' });
  for (const [id, { summary }] of sounds) send({ type: 'progress', id, summary });
}

// Slabs that packets share would outlive the quick garbage collections, and pile up.
Buffer.poolSize = 0;

// Each sound card is fed by a thread of its own.
raisePriority({ inherit: true });

// Ctrl-C and service managers signal the whole group; the hub ends the sound first, then this process.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());
readOrders(process.stdin, {
  onMessage: (message) => HANDLERS[message.type](message),
  onPacket: (id, packet) => sounds.get(id)?.command('push', packet),
});
setInterval(tick, TICK_MS);
setInterval(beat, HEARTBEAT_MS);
beat();
