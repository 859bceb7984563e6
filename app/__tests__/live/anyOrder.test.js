import fc from 'fast-check';
import { app, confirmEnd, live, settle, tapGoLive, voice } from './harness';
import { selectIsLiveHere } from '../../redux/liveSlice';
import { stopLive } from '../../utils/live/liveSession';
import * as device from './fakePhone';

const { phone } = device;
const socketIn = (readyState) => app.sockets.findLast((socket) => socket.readyState === readyState);

const HAPPENINGS = {
  goLive: () => void tapGoLive(),
  stop: stopLive,
  timePasses: () => jest.setSystemTime(Date.now() + 400),
  socketOpens: () => socketIn(0)?.open(),
  onAir: () => socketIn(1)?.hear({ type: 'onAir', broadcastId: 'b1', mode: 'internet' }),
  ended: () => socketIn(1)?.hear({ type: 'ended', reason: 'stopped', error: null }),
  socketDrops: () => socketIn(1)?.onclose(),
  speech: () => device.speak(voice(700)),
  newMicrophone: () => device.plugInMicrophone(),
  recorderError: () => device.emit('recorderError', { message: 'ErrorInternal' }),
};

/** Each happening is followed by a few turns of pending work, or by all of it. */
const steps = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(HAPPENINGS)), fc.constantFrom(0, 1, 3, 8, 20, 200)),
  {
    minLength: 5,
    maxLength: 25,
  },
);

test("in any order of events, the microphone is never left open and nobody else's broadcast is stopped", () =>
  fc.assert(
    fc.asyncProperty(steps, async (happenings) => {
      app.sockets.length = 0;
      for (const [name, turns] of [['goLive', 20], ...happenings]) {
        HAPPENINGS[name]();
        for (let turn = 0; turn < turns; turn++) await null;
      }
      await settle();
      if (live().phase === 'onAir') expect(phone.recorder).not.toBeNull();

      stopLive();
      await settle();
      await confirmEnd();
      await jest.advanceTimersByTimeAsync(6000);
      expect(selectIsLiveHere(app.store.getState())).toBe(false);
      expect(phone).toMatchObject({ recorder: null, notification: null });
      expect(device.listenerCount()).toBe(0);
      expect(fetch).not.toHaveBeenCalled();
    }),
    // A failed run leaves the session as it is, so shrinking it would mislead.
    { seed: 4, numRuns: 400, endOnFailure: true },
  ));
