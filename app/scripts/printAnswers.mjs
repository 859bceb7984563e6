// Prints what core/ and the sender make of fixed inputs, for e2e/native/hermes.test.js to compare engines. It uses
// nothing of Node's, and no timer runs, as on a locked phone.
import { FRAME_MS, FRAME_SAMPLES } from '../../core/audioFormat.js';
import { whyNot } from '../../core/broadcastState.js';
import { check } from '../../core/fields.js';
import { computeDays } from '../../core/prayerTimes.js';
import { encodeReceipt, readFrames } from '../../core/protocol/frames.js';
import { ruleWindows } from '../../core/ruleWindows.js';
import { newMosqueSchema } from '../../core/schemas.js';
import { cleanName, parseCoordinatePair, parseNumber, searchKey } from '../../core/typed.js';
import { createApi } from '../../client/api.js';
import { Sender } from '../../client/live/sender.js';
import { Voice } from '../../client/live/voice.js';

const PLACES = [
  [21.42, 39.83, 'Asia/Riyadh', 'Makkah'],
  [51.51, -0.13, 'Europe/London', 'MWL'],
  [69.65, 18.96, 'Europe/Oslo', 'Turkey'],
  [-13.83, -171.77, 'Pacific/Apia', 'ISNA'],
];
const TYPED = ['٣٠٫٥', ' 1,5 ', '\u200fالجُمُعَة  الأولى', 'İSTANBUL Café', `30°02'40"N 31°14'09"E`, '\u200b'];

function aYearAt([lat, lng, timezone, calcMethod]) {
  const offsets = { fajr: -2, dhuhr: 0, asr: 0, maghrib: 3, isha: 5 };
  const settings = {
    lat,
    lng,
    timezone,
    calcMethod,
    asrMethod: 'hanafi',
    highLatitudeRule: 'angle',
    offsets,
  };
  return computeDays(settings, '2027-01-01', 365);
}

function checkMosque(name) {
  try {
    return check(newMosqueSchema, { pairingCode: 'abcd-٢٣45', name });
  } catch (refusal) {
    return refusal.toJSON();
  }
}

/** Five seconds of sound, whose first socket goes silent after the second. */
async function broadcastThroughHandover() {
  let nowMs = 0;
  Date.now = () => nowMs;
  globalThis.setInterval = globalThis.clearInterval = () => {};
  const [sockets, replies, heard, phases] = [[], [], [], []];

  class AnsweringSocket {
    constructor() {
      sockets.push(this);
      replies.push(() => this.onopen());
    }
    send(data) {
      if (this === sockets[0] && nowMs > 2000) return;
      const reply = (answer) => replies.push(() => this.onmessage({ data: answer }));
      if (typeof data !== 'string') {
        const { sequence, packets } = readFrames(data);
        heard.push(...packets.map(([mark], index) => [sequence + index, mark]));
        return reply(encodeReceipt(heard.length - 1).buffer);
      }
      const { type, broadcastId } = JSON.parse(data);
      const onAir = { type: 'onAir', broadcastId, mode: 'radio', received: heard.length };
      if (type === 'start') reply(JSON.stringify(onAir));
      if (type === 'stop') reply(JSON.stringify({ type: 'ended', reason: 'stopped' }));
    }
    close() {}
  }

  const microphone = { open: async (listener) => Object.assign(microphone, listener), close() {} };
  const encoder = {
    open: (listener) => Object.assign(encoder, listener),
    encode: ([sample]) => encoder.onPacket(Uint8Array.of(sample * 512)),
    finish() {},
  };
  const sender = new Sender({
    api: createApi({ server: 'Mosque.example.org', token: 'token' }),
    mosqueId: 'mosque',
    WebSocket: AnsweringSocket,
    voice: new Voice(microphone, encoder),
    onChange: ({ phase }) => phase !== phases[phases.length - 1] && phases.push(phase),
  });
  const answer = () => {
    while (replies.length > 0) replies.shift()();
  };
  await sender.start();
  for (let frame = 0; frame < 500; frame++, nowMs += FRAME_MS) {
    answer();
    microphone.onSamples(new Float32Array(FRAME_SAMPLES).fill((frame % 256) / 512));
  }
  sender.stop();
  for (let turn = 0; turn < 50; turn++) await answer();
  return { phases, heard };
}

const years = PLACES.map(aYearAt);
const core = {
  years,
  windows: ruleWindows(years[1].slice(85, 89), [
    { prayer: 'isha', onBeforeMin: 10, offAfterMin: 180, enabled: true },
  ]),
  typed: TYPED.map((text) =>
    [cleanName, searchKey, parseNumber, parseCoordinatePair, checkMosque].map((read) => read(text)),
  ),
  refusal: whyNot(
    'goLive',
    { online: true, broadcastState: 'playing' },
    { role: 'official', perms: ['live'] },
  ),
};
const print = globalThis.print ?? console.log;
broadcastThroughHandover().then(
  (broadcast) => print(JSON.stringify({ core, broadcast })),
  (error) => print(error.stack),
);
