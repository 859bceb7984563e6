import { Platform, Vibration } from 'react-native';
import { accept, app, confirmEnd, goOnAir, live, settle, speakFor, tapGoLive, voice } from './harness';
import { mosqueChosen, signedOut } from '../../redux/sessionSlice';
import { dismissLive, muteLive, skipAdhan, stopLive } from '../../utils/live/liveSession';
import * as device from './fakePhone';

const { phone, speak, lock } = device;

async function stop() {
  stopLive();
  await settle();
}

function expectAllReleased() {
  expect(phone).toMatchObject({ recorder: null, notification: null });
  expect(phone.opusBitrate).toBeFalsy();
  if (Platform.OS === 'ios') expect(phone.session.category).toBe('playAndRecord');
  expect(phone.isSessionActive).toBeFalsy();
  expect(device.listenerCount()).toBe(0);
}

function expectOffAir(code) {
  expect(live()).toMatchObject({ phase: 'ended', problem: { code } });
  // Three buzzes, in each platform's way of counting.
  expect(Vibration.vibrate.mock.lastCall[0]).toHaveLength(Platform.OS === 'android' ? 6 : 3);
  expect(phone.alert).toMatchObject({ title: 'You are off air', sound: false });
  // Of an app's vibrations, only an alarm's gets past the battery saver.
  if (Platform.OS === 'android')
    expect(phone.alert.channel).toMatchObject({
      audioAttributes: { usage: 4 },
      sound: null,
      enableVibrate: true,
    });
  expectAllReleased();
}

test('a locked phone sends every frame, and stops over the socket', async () => {
  const socket = await goOnAir();
  lock();
  await speakFor(30);
  expect(socket.frames).toHaveLength(3000);
  expect(socket.samples.includes(0)).toBe(false);
  expect(live()).toMatchObject({ link: 'good', warnings: [] });

  await stop();
  expect(socket.messages.at(-1)).toMatchObject({ type: 'stop', skipAdhan: false });
  expect(live().phase).toBe('stopping');
  socket.hear({ type: 'ended', reason: 'stopped', error: null });
  await settle();
  expect(live().phase).toBe('off');
  expect(fetch).not.toHaveBeenCalled();
  expect(Vibration.vibrate).not.toHaveBeenCalled();
  expectAllReleased();
});

test.each([1, 127, 441, 480, 1024, 4801])(
  'buffers of %i samples arrive whole, to the last one',
  async (size) => {
    const said = Array.from({ length: 10_007 }, (_, index) => (index + 1) / 16_384);
    const socket = await goOnAir();
    speak(said, size);
    await stop();
    expect(socket.samples.slice(0, said.length)).toEqual(said);
    // Opus holds 120 samples back.
    expect(socket.samples.length).toBeGreaterThanOrEqual(said.length + 120);
    expect(socket.messages.at(-1)).toMatchObject({ type: 'stop', afterFrames: socket.frames.length });
  },
);

test('an answered call ends it as an error with its cause, and one tap goes live again', async () => {
  const socket = await goOnAir();
  lock();
  device.answerCall();
  await speakFor(1);
  expect(socket.messages.at(-1).type).toBe('interrupted');
  await confirmEnd('microphone_interrupted');
  expectOffAir('phone_call');

  device.resetPhone();
  const second = await goOnAir();
  await speakFor(1);
  expect(second.frames).toHaveLength(100);
});

test('a phone that only rings stays on air', async () => {
  await goOnAir();
  device.ring();
  await speakFor(3);
  expect(live().phase).toBe('onAir');
});

test('a new microphone is taken within the same broadcast, on iOS by the library alone', async () => {
  const socket = await goOnAir();
  lock();
  await speakFor(1);
  device.plugInMicrophone();
  await settle();
  await speakFor(2);
  expect(phone.recorder.openedInputs).toBe('built-in,usb');
  expect(phone.calls.filter((call) => call === 'start')).toHaveLength(Platform.OS === 'android' ? 2 : 1);
  expect(socket.frames).toHaveLength(300);
  expect(live().phase).toBe('onAir');
});

describe('a microphone that dies without a word on a locked phone', () => {
  beforeEach(async () => {
    await goOnAir();
    lock();
    phone.isMicrophoneBusy = true;
    device.plugInMicrophone();
    await speakFor(3);
    expect(live()).toMatchObject({ phase: 'onAir', warnings: ['microphone_stalled'] });
    expect(phone.alert.body).toMatch(/microphone has stopped/);
  });

  test('is restarted once the phone allows it', async () => {
    phone.isMicrophoneBusy = false;
    await speakFor(3);
    expect(live()).toMatchObject({ phase: 'onAir', warnings: [] });
    expect(phone.alert).toBeNull();
  });

  test('ends the broadcast if it stays dead', async () => {
    await speakFor(8);
    await confirmEnd('microphone_interrupted');
    expectOffAir('microphone_lost');
  });
});

test("the recorder's own error is an error", async () => {
  await goOnAir();
  device.emit('recorderError', { message: 'ErrorInternal' }, phone.recorder.errorId);
  await confirmEnd('microphone_interrupted');
  expectOffAir('microphone_lost');
});

test('an exception in the audio callback is not swallowed', async () => {
  await goOnAir();
  await speakFor(1);
  phone.opusBitrate = null;
  await speakFor(1);
  await confirmEnd('microphone_interrupted');
  expectOffAir('microphone_failed');
});

test('a locked phone notices a silent link, and goes on from the first unheard frame on a second socket', async () => {
  const first = await goOnAir();
  lock();
  await speakFor(1);
  await speakFor(1.2, { report: null });
  expect(live()).toMatchObject({ phase: 'reconnecting', outage: { link: 'phone', keptSec: 1 } });
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(first.readyState).toBe(1);

  const second = await accept(100);
  await speakFor(1);
  expect(second.messages[0]).toMatchObject({ resume: true, broadcastId: first.messages[0].broadcastId });
  expect([second.frames.findIndex(Boolean), second.frames.length]).toEqual([100, 320]);
  expect([live().phase, first.readyState, phone.alert]).toEqual(['onAir', 3, null]);
});

test('a locked phone that cannot get through gives up after 30 s, with little sound queued', async () => {
  const socket = await goOnAir();
  lock();
  await speakFor(29, { report: null });
  expect(live().outage).toMatchObject({ keptSec: 10, isLosing: true, givesUpInSec: 1 });
  await speakFor(2, { report: null });
  expect(socket.frames).toHaveLength(200);
  expectOffAir('no_connection');
  dismissLive(app.store);
  expect([live().phase, phone.alert]).toEqual(['off', null]);
});

test('going live again at once waits for the microphone to be released', async () => {
  (await goOnAir()).hear({ type: 'ended', reason: 'stopped' });
  await tapGoLive();
  const socket = await accept();
  speak(voice(4800));
  expect(socket.frames).toHaveLength(10);
});

test.each(['stopped', 'time_limit'])(
  'an end that the speaker did not ask for (%s) is felt',
  async (reason) => {
    (await goOnAir()).hear({ type: 'ended', reason, error: null });
    await settle();
    expectOffAir(reason);
  },
);

test('ten seconds of digital silence warn, and sound clears the warning', async () => {
  await goOnAir();
  await speakFor(9.8, { level: 0 });
  expect(live().warnings).toEqual([]);
  await speakFor(0.4, { level: 0 });
  expect(live().warnings).toEqual(['microphone_silent']);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  await speakFor(0.2);
  expect(live().warnings).toEqual([]);
});

test('the speaker is warned five minutes and one minute before the limit', async () => {
  const socket = await goOnAir();
  const seen = [301_000, 300_000, 200_000, 60_000, 30_000].map((remainingMs) => {
    socket.report({ remainingMs });
    return [live().minutesLeft, Vibration.vibrate.mock.calls.length];
  });
  expect(seen).toEqual([
    [6, 0],
    [5, 1],
    [4, 1],
    [1, 2],
    [1, 2],
  ]);
});

test('a skip is told to the hub at once, and is certain only when the hub says so', async () => {
  const socket = await goOnAir();
  skipAdhan('asr');
  expect(socket.messages.at(-1)).toMatchObject({ type: 'skip', prayer: 'asr' });
  expect(live().skip).toEqual({ prayer: 'asr', isConfirmed: false });
  socket.report({ skippedAdhan: 'asr' });
  expect(live().skip.isConfirmed).toBe(true);
});

test('muted, it sends only silence, and does not warn of it', async () => {
  const socket = await goOnAir();
  muteLive(true);
  await speakFor(11);
  expect(socket.frames).toHaveLength(1100);
  expect(socket.samples.some(Boolean)).toBe(false);
  expect(live()).toMatchObject({ isMuted: true, warnings: [] });
  muteLive(false);
  await speakFor(0.2);
  expect(socket.samples.at(-1)).toBe(0.25);
});

test.each([
  ['signing out', signedOut()],
  ['switching mosque', mosqueChosen('m2')],
])('%s stops it cleanly', async (_, action) => {
  const socket = await goOnAir();
  app.store.dispatch(action);
  await settle();
  expect(socket.messages.at(-1).type).toBe('stop');
  expect(live().phase).toBe('off');
  expectAllReleased();
});

if (Platform.OS === 'android') {
  test("the notification's button stops it from the lock screen", async () => {
    const socket = await goOnAir();
    lock();
    device.pressNotificationPause();
    await settle();
    expect(socket.messages.at(-1).type).toBe('stop');
    expectAllReleased();
  });
}
