// The real session, store and sender between a fake phone and a scripted socket. Timers never run and fetch never
// answers, as on a locked Android phone, so whatever passes here needs neither.
import { Vibration } from 'react-native';
import { createApi } from '../../../client/api.js';
import { encodeReceipt, readFrames } from '../../../core/protocol/frames.js';
import { signedIn, signedOut, mosqueChosen } from '../../redux/sessionSlice';
import { createStore } from '../../redux/store';
import { goLive } from '../../utils/live/liveSession';
import { createQueryClient } from '../../utils/queryClient';
import { phone, resetPhone, speak } from './fakePhone';

jest.mock('mosque-opus', () => ({
  __esModule: true,
  get default() {
    const { fakeOpus, phone: state } = require('./fakePhone');
    return state.isExpoGo ? null : fakeOpus;
  },
}));
jest.mock('expo-notifications', () => require('./fakePhone').fakeNotifications);
jest.mock('../../utils/recordings/releaseAudio', () => ({
  releaseAudio: async () => require('./fakePhone').phone.calls.push('release expo-av'),
}));

export const MOSQUE = { id: 'm1', name: 'Test Mosque', role: 'admin', perms: [], lat: null, schedule: [] };

/** `{ store, queryClient, sockets }`, fresh for each test. */
export const app = {};

/** As React Native's: it queues without limit, and never sets `bufferedAmount`. */
class ScriptedSocket {
  readyState = 0;
  messages = [];
  /** By sequence number. */
  frames = [];

  constructor() {
    app.sockets.push(this);
  }
  send(data) {
    if (typeof data === 'string')
      return this.messages.push({ ...JSON.parse(data), afterFrames: this.frames.length });
    const { sequence, packets } = readFrames(data);
    packets.forEach((packet, index) => (this.frames[sequence + index] = packet));
  }
  close() {
    this.readyState = 3;
  }

  open() {
    this.readyState = 1;
    this.onopen();
  }
  hear(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }
  report(fields) {
    const received = this.frames.length;
    if (received > 0) this.onmessage({ data: encodeReceipt(received - 1).buffer });
    this.hear({ type: 'report', received, relayed: received, bufferMs: 20, remainingMs: 3e6, ...fields });
  }

  /** Every sample that was sent, in order. */
  get samples() {
    const frameNumber = (frame) => new DataView(frame.slice().buffer).getUint32(0);
    return this.frames.flatMap((frame) => [...phone.encodedFrames[frameNumber(frame)]]);
  }
}

export const live = () => app.store.getState().live;
export const voice = (length, level = 0.25) =>
  Array.from({ length }, (_, index) => (index % 2 ? level : -level));

export async function settle() {
  for (let turn = 0; turn < 200; turn++) await null;
}

export async function tapGoLive(options) {
  const api = createApi({ server: 'https://mosque.test', token: 'token' });
  goLive({ ...app, api, mosque: MOSQUE, ...options });
  await settle();
}

/** The hub takes the latest socket on air. */
export async function accept(received = 0) {
  const socket = app.sockets.at(-1);
  socket.open();
  socket.hear({ type: 'onAir', broadcastId: 'b1', mode: 'internet', received });
  await settle();
  return socket;
}

export async function goOnAir(options) {
  await tapGoLive(options);
  return accept();
}

/** The hub confirms the end on every socket. */
export async function confirmEnd(reason = 'stopped') {
  for (const socket of app.sockets) socket.hear({ type: 'ended', reason });
  await settle();
}

/** Speaks in steps of 200 ms, with the hub's report after each unless `report` is null. */
export async function speakFor(seconds, { level, report = {} } = {}) {
  for (let step = 0; step < seconds * 5; step++) {
    jest.setSystemTime(Date.now() + 200);
    speak(voice(9600, level));
    if (report) app.sockets.at(-1).report(report);
    await settle();
  }
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  resetPhone();
  globalThis.WebSocket = ScriptedSocket;
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  jest.spyOn(Vibration, 'vibrate').mockReset();
  jest.spyOn(Vibration, 'cancel').mockReset();
  Object.assign(app, { store: createStore(), queryClient: createQueryClient(), sockets: [] });
  app.store.dispatch(signedIn({ token: 'token', user: { id: 'u1' } }));
  app.store.dispatch(mosqueChosen(MOSQUE.id));
});

afterEach(async () => {
  app.store.dispatch(signedOut());
  await settle();
  await confirmEnd();
  jest.clearAllTimers();
});
