// The playout process. It owns the outputs, so that nothing the hub does can hold up the sound, and so that
// a sound driver that crashes or hangs cannot take the hub with it. playoutProcess.js is its other end.
import { OutputSlot } from './outputs/outputSlot.js';
import { raisePriority } from './priority.js';
import { Sound } from './sound.js';

/** Live frames are written as they arrive, so this pace adds no delay. */
const TICK_MS = 20;
const HEARTBEAT_MS = 500;

const slots = new Map();
const sounds = new Map();

// The callback takes the error of writing to a hub that has just died; 'disconnect' follows.
const send = (message) => process.send(message, () => {});

function reportLoss(name, { failure, needsNewProcess }) {
  send({ type: 'lost', output: name, cause: failure.message, needsNewProcess });
}

const HANDLERS = {
  configure({ outputs }) {
    for (const [name, settings] of Object.entries(outputs)) {
      const slot = new OutputSlot(settings, (output) => reportLoss(name, output));
      slots.set(name, slot);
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

  prepare({ id, output, source }) {
    const sound = new Sound(slots.get(output), source, (type, fields) => {
      if (type === 'done') sounds.delete(id);
      send({ type, id, ...fields });
    });
    sounds.set(id, sound);
  },

  command: ({ id, command, packet }) => sounds.get(id)?.command(command, packet),

  async close() {
    await Promise.allSettled([...slots.values()].map((slot) => slot.output?.close()));
    process.exit();
  },
};

function tick() {
  for (const slot of slots.values()) {
    const played = slot.collect();
    for (const sound of sounds.values()) if (sound.slot === slot) sound.tick(played);
  }
}

function beat() {
  send({ type: 'alive' });
  for (const [id, { summary }] of sounds) send({ type: 'progress', id, summary });
}

// Slabs that packets share would outlive the quick garbage collections, and pile up.
Buffer.poolSize = 0;

// The sound card is fed by a thread that the library starts.
raisePriority({ inherit: true });

// Ctrl-C and service managers signal the whole group; the hub ends the sound first, then this process.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());
process.on('message', (message) => HANDLERS[message.type](message));
setInterval(tick, TICK_MS);
setInterval(beat, HEARTBEAT_MS);
beat();
