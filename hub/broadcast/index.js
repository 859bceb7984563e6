import { AdhanSkip } from './adhanSkip.js';
import { Airing } from './airing.js';
import { Broadcast } from './broadcast.js';
import { BroadcastLog } from './broadcastLog.js';
import { BroadcastController } from './controller.js';
import { RadioOutlet } from './outlets/radio.js';
import { SpeakerOutlet } from './outlets/speaker.js';
import { ChimeSource } from './sources/chime.js';
import { LiveSource } from './sources/live.js';
import { RecordingSource } from './sources/recording.js';

/** The controller, with the means to give each broadcast its source and its outlets. */
export function createController({
  mode,
  config,
  adhans,
  audio,
  cache,
  amplifier,
  keyer,
  radioTiming,
  store,
  outbox,
  troubles,
  time,
  clock,
  logger,
}) {
  const log = new BroadcastLog({ store, outbox, time });

  function outletFor(output) {
    if (output === 'speaker') return new SpeakerOutlet({ amplifier });
    return new RadioOutlet({ keyer, audio, troubles, clock, timing: radioTiming });
  }

  function sourceFor({ signIn, centre, recording, volume }) {
    const { levelling } = config.current.sound;
    if (signIn) {
      const request = recording ? { source: { kind: 'stream' } } : { source: { kind: 'live' }, levelling };
      return new LiveSource({ request, mayJoinLate: Boolean(centre), clock });
    }
    return recording
      ? new RecordingSource({ recording, volumePercent: volume, levelling, cache, clock })
      : new ChimeSource();
  }

  function createBroadcast(plan) {
    const source = sourceFor(plan);
    const skip = new AdhanSkip({ prayer: plan.skipAdhan, adhans });
    const createAiring = (outputs, events) =>
      new Airing(
        { source, outlets: outputs.map(outletFor), adhan: plan.adhan, audio, clock, logger },
        events,
      );
    return new Broadcast({ plan, source, skip, createAiring, log, clock });
  }

  return new BroadcastController({ createBroadcast, log, mode, amplifier, store, time, clock });
}
