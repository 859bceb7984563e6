import { Refusal } from '../../core/refusal.js';

const NOTHING_SOUNDED = { soundedMs: 0, delayMs: 0, concealedMs: 0, droppedMs: 0 };

/**
 * The hub's handle on a sound in the playout process.
 *
 * - `ready` resolves once an output works and the first audio is decoded, with nothing sounded yet. It also
 *   resolves if the sound is cut first, and rejects with the Refusal of a sound that failed first.
 * - `begin()` starts it, `push(packet)` adds live Opus, `finish()` plays out and ends, `cut()` ends at once.
 * - `jump()` drops the live sound that is waiting. `dropOutput(output)` goes on without that output.
 * - `onOutputLost(output)` tells of an output that failed while another goes on. Losing the last one fails the sound.
 * - `done` never rejects, and settles once the last sample has left the device.
 */
export function remoteSound(startingPlayout, { onSounding, onReport, onOutputLost, ...request }, logger) {
  let settleReady, settleDone;
  let summary = NOTHING_SOUNDED;
  const ready = new Promise((resolve, reject) => {
    settleReady = (failure) => (failure ? reject(new Refusal(failure)) : resolve());
  });
  const done = new Promise((resolve) => (settleDone = resolve));
  ready.catch(() => {});

  function end(result) {
    settleReady(result.failure);
    settleDone(result);
  }

  const HANDLERS = {
    ready: () => settleReady(),
    sounding: () => onSounding?.(),
    report: ({ report }) => onReport?.(report),
    progress: (message) => (summary = message.summary),
    trouble: ({ failure, cause }) =>
      logger.warn({ outputs: request.outputs, failure, cause }, 'A sound failed'),
    outputLost({ output, cause }) {
      logger.warn({ output, cause }, 'A sound goes on without one of its outputs');
      onOutputLost?.(output);
    },
    done: ({ result }) => end(result),
    gone: () => end({ ...summary, failure: 'output_lost' }),
  };

  const started = startingPlayout.then((playout) => {
    const id = playout.startJob({ type: 'prepare', ...request }, (message) => {
      HANDLERS[message.type](message);
      return message.type === 'done';
    });
    return { playout, id };
  });
  started.catch(HANDLERS.gone);
  const onceStarted = (act) => void started.then(act, () => {});
  const send = (command, output) =>
    onceStarted(({ playout, id }) => playout.send({ type: 'command', id, command, output }));

  return {
    ready,
    done,
    begin: () => send('begin'),
    push: (packet) => onceStarted(({ playout, id }) => playout.sendPacket(id, packet)),
    jump: () => send('jump'),
    dropOutput: (output) => send('dropOutput', output),
    finish: () => send('finish'),
    cut: () => send('cut'),
  };
}
