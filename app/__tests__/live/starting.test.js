import { AppState, Platform } from 'react-native';
import { accept, app, goOnAir, live, settle, speakFor, tapGoLive } from './harness';
import { stopLive } from '../../utils/live/liveSession';
import { lock, phone } from './fakePhone';

function answerLater(permission) {
  let answer;
  phone.permissions[permission] = 'Undetermined';
  phone.answers[permission] = new Promise((resolve) => (answer = resolve));
  return (value) => {
    answer(value);
    return settle();
  };
}

test('in Expo Go it asks for a development build, without loading the capture library', async () => {
  phone.isExpoGo = true;
  await tapGoLive();
  expect(live().problem.code).toBe('needs_development_build');
  expect(app.sockets).toHaveLength(0);
  expect(phone.calls).toEqual([]);
});

test('the microphone opens first, and "On air" waits for the hub', async () => {
  await tapGoLive();
  expect(phone.recorder.format).toMatchObject({ sampleRate: 48000, channelCount: 1, bufferLength: 480 });
  expect(live().phase).toBe('connecting');

  const socket = await accept();
  expect(socket.messages[0]).toMatchObject({ type: 'start', receipts: true, acknowledge: false });
  expect(live().phase).toBe('onAir');
});

test('expo-av lets go first, and the phone is made ready for the background before recording', async () => {
  await goOnAir();
  expect(phone.calls).toEqual(['release expo-av', 'session', 'start']);
  const ready = {
    android: { isServiceRunning: true, notification: { title: 'Live broadcast', pauseActionTitle: 'Stop' } },
    ios: { isSessionActive: true, session: { category: 'record', options: [], allowHaptics: true } },
  };
  expect(phone).toMatchObject(ready[Platform.OS]);
});

test('the hub hears nothing while the user is being asked', async () => {
  const answer = answerLater('microphone');
  await tapGoLive();
  expect(live()).toMatchObject({ phase: 'starting', isAsking: true });
  expect(app.sockets).toHaveLength(0);

  await answer('Granted');
  await accept();
  expect(live().phase).toBe('onAir');
});

test('a refused microphone blocks Live and leaves the hub alone', async () => {
  const answer = answerLater('microphone');
  await tapGoLive();
  await answer('Denied');
  expect(live()).toMatchObject({ phase: 'ended', problem: { code: 'permission_denied' } });
  expect(app.sockets).toHaveLength(0);
  expect(phone.recorder).toBeNull();
});

test("cancelling during the prompt starts nothing later, and stops nobody else's broadcast", async () => {
  const answer = answerLater('microphone');
  await tapGoLive();
  stopLive();
  await answer('Granted');
  expect(live().phase).toBe('off');
  expect(app.sockets).toHaveLength(0);
  expect(phone.recorder).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
});

test('a busy microphone never puts the hub on air', async () => {
  phone.isMicrophoneBusy = true;
  await tapGoLive();
  expect(live().problem.code).toBe('microphone_busy');
  expect(app.sockets).toHaveLength(0);
  expect(phone.notification).toBeNull();
});

test("the hub's refusal is shown, and the microphone closes", async () => {
  await tapGoLive();
  app.sockets[0].open();
  app.sockets[0].hear({ type: 'ended', reason: 'busy', error: { code: 'busy' } });
  await settle();
  expect(live().problem.code).toBe('busy');
  expect(phone.recorder).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
});

test('going live clears only the error that the user saw', async () => {
  const errorAt = '2027-01-06T12:00:00.000Z';
  expect((await goOnAir({ errorAt })).messages[0]).toMatchObject({ acknowledge: true, errorAt });
});

test('a second tap starts no second broadcast', async () => {
  await Promise.all([tapGoLive(), tapGoLive()]);
  expect(app.sockets).toHaveLength(1);
});

if (Platform.OS === 'android') {
  test('a refused notification does not block Live', async () => {
    const answer = answerLater('notifications');
    await tapGoLive();
    await answer('Denied');
    await accept();
    expect(live().phase).toBe('onAir');
  });

  test('the service waits until the app is back in front of the prompt', async () => {
    const answer = answerLater('microphone');
    await tapGoLive();
    lock();
    await answer('Granted');
    expect(phone.notification).toBeNull();

    AppState.currentState = 'active';
    AppState.addEventListener.mock.calls.at(-1)[1]('active');
    await settle();
    const socket = await accept();
    lock();
    await speakFor(1);
    expect(socket.samples).not.toContain(0);
  });
}
