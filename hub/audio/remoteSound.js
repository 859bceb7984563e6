import { Refusal } from '../../core/refusal.js';

const NOTHING_SOUNDED = { soundedMs: 0, delayMs: 0, concealedMs: 0, droppedMs: 0 };

/**
 * The hub's handle on a sound in the playout process.
 *
 * - `ready` resolves once the output works and the first audio is decoded, with nothing sounded yet. It also
 *   resolves if the sound is cut first, and rejects with the Refusal of a sound that failed first.
 * - `begin()` starts it, `push(packet)` adds live Opus, `finish()` plays out and ends, `cut()` ends at once.
 * - `done` never rejects, and settles once the last sample has left the device.
 */
export function remoteSound(startingPlayout, { output, source, onSounding, onReport }, logger) {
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
    trouble: ({ failure, cause }) => logger.warn({ output, failure, cause }, 'A sound failed'),
    done: ({ result }) => end(result),
    gone: () => end({ ...summary, failure: 'output_lost' }),
  };

  const started = startingPlayout.then((playout) => {
    const id = playout.startJob({ type: 'prepare', output, source }, (message) => {
      HANDLERS[message.type](message);
      return message.type === 'done';
    });
    return (command, packet) => playout.send({ type: 'command', id, command, packet });
  });
  started.catch(HANDLERS.gone);
  const send = (command, packet) =>
    void started.then(
      (deliver) => deliver(command, packet),
      () => {},
    );

  return {
    ready,
    done,
    begin: () => send('begin'),
    // As text, because JSON crosses to the other process for less CPU than Node's binary form.
    push: (packet) => send('push', Buffer.from(packet).toString('base64')),
    finish: () => send('finish'),
    cut: () => send('cut'),
  };
}
