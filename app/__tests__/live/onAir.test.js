import { Platform, Vibration } from 'react-native';
import { accept, app, goOnAir, live, settle, speakFor, tapGoLive, voice } from './harness';
import { adhanSkipChosen } from '../../redux/liveSlice';
import { mosqueChosen, signedOut } from '../../redux/sessionSlice';
import { stopLive } from '../../utils/live/liveSession';
import * as device from './fakePhone';

const { phone, speak, lock } = device;

async function stop() {
  stopLive(app.store);
  await settle();
}

function expectAllReleased() {
  expect(phone).toMatchObject({ recorder: null, notification: null, opusBitrate: null });
  expect(phone.isSessionActive).toBeFalsy();
  expect(device.listenerCount()).toBe(0);
}

function expectOffAir(code) {
  expect(live()).toMatchObject({ phase: 'failed', problem: { code } });
  expect(Vibration.vibrate).toHaveBeenLastCalledWith(expect.any(Array));
  expectAllReleased();
}

test('a locked phone sends every frame, and stops over the socket', async () => {
  const socket = await goOnAir();
  lock();
  await speakFor(30);
  expect(socket.frames).toHaveLength(3000);
  expect(socket.samples.includes(0)).toBe(false);
  expect(live().status).toMatchObject({ link: 'good', warning: null });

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
  expectOffAir('phone_call');

  device.resetPhone();
  const second = await goOnAir({ acknowledge: live().acknowledges });
  await speakFor(1);
  expect(second.messages[0].acknowledge).toBe(true);
  expect(second.frames).toHaveLength(100);
});

test('a phone that only rings stays on air', async () => {
  await goOnAir();
  device.ring();
  await speakFor(3);
  expect(live().phase).toBe('onAir');
});

test('a new microphone restarts the capture within the same broadcast', async () => {
  const socket = await goOnAir();
  lock();
  await speakFor(1);
  device.plugInMicrophone();
  await settle();
  await speakFor(2);
  expect(phone.recorder.openedInputs).toBe('built-in,usb');
  expect(phone.calls.filter((call) => call === 'start')).toHaveLength(2);
  expect(socket.frames).toHaveLength(300);
  expect(live().phase).toBe('onAir');
});

test('a new microphone that does not open is an error', async () => {
  await goOnAir();
  phone.isMicrophoneBusy = true;
  device.plugInMicrophone();
  await speakFor(1);
  expectOffAir('microphone_lost');
});

test("the recorder's own error is an error", async () => {
  await goOnAir();
  device.emit('recorderError', { message: 'ErrorInternal' }, phone.recorder.errorId);
  await settle();
  expectOffAir('microphone_lost');
});

test('an exception in the audio callback is not swallowed', async () => {
  await goOnAir();
  phone.opusBitrate = null;
  await speakFor(1);
  expectOffAir('microphone_failed');
});

test('a socket that stops draining warns, then ends with at most 10 s of sound queued', async () => {
  const socket = await goOnAir();
  lock();
  await speakFor(3, { report: null });
  expect(live().status.link).toBe('stalled');
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);

  await speakFor(20, { report: null });
  expect(socket.frames.length).toBeLessThanOrEqual(1000);
  expectOffAir('link_too_slow');
});

test('a stall that passes is ridden out, and loses nothing', async () => {
  const socket = await goOnAir();
  await speakFor(6, { report: null });
  await speakFor(6);
  expect(live()).toMatchObject({ phase: 'onAir', status: { link: 'good' } });
  expect(socket.frames).toHaveLength(1200);
});

test('a dropped socket is an error', async () => {
  (await goOnAir()).onclose();
  await settle();
  expectOffAir('no_connection');
});

test('going live again at once waits for the microphone to be released', async () => {
  (await goOnAir()).onclose();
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
  expect(live().status.warning).toBeNull();
  await speakFor(0.4, { level: 0 });
  expect(live().status.warning).toBe('silence');
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  await speakFor(0.2);
  expect(live().status.warning).toBeNull();
});

test('the speaker is warned five minutes and one minute before the limit', async () => {
  const socket = await goOnAir();
  const seen = [301_000, 300_000, 200_000, 60_000, 30_000].map((remainingMs) => {
    socket.report({ remainingMs });
    return [live().status.minutesLeft, Vibration.vibrate.mock.calls.length];
  });
  expect(seen).toEqual([
    [null, 0],
    [5, 1],
    [4, 1],
    [1, 2],
    [1, 2],
  ]);
});

test.each([
  ['asr', true],
  ['dhuhr', false],
])('with Asr waiting, a skip chosen for %s sends skipAdhan %s', async (prayer, skipAdhan) => {
  const socket = await goOnAir();
  app.store.dispatch(adhanSkipChosen(prayer));
  socket.report({ waitingAdhan: 'asr' });
  await stop();
  expect(socket.messages.at(-1)).toMatchObject({ type: 'stop', skipAdhan });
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
