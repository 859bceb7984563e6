/* global opus, PhoneEncoder */
// The functions given to runInJsi run in React Native's JavaScriptCore runtime, beside the real C++ module.
import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { FRAME_MS } from '../../core/audioFormat.js';
import { makeSpeech, readWav, shareHeard } from '../support/speech.js';
import { startStack } from '../support/stack.js';
import { buildJsiHost, runInJsi } from './jsiHost.js';

const PHONE_ENCODER = ['core/audioFormat.js', 'app/utils/live/phone/PhoneEncoder.js'];

before(buildJsiHost);

/** The app's own encoder class, fed buffers of uneven sizes as a phone may. The third second is at half the bit rate. */
function encodeAsThePhoneDoes(speech) {
  const samples = Float32Array.from(speech, (sample) => sample / 32768);
  const packets = [];
  const encoder = new PhoneEncoder(opus);
  encoder.open({ onPacket: (packet) => packets.push([...packet]) });
  for (let read = 0, size = 1; read < samples.length; read += size, size = ((size * 31) % 1999) + 1) {
    const bitrate = Math.floor(read / 48000) === 2 ? 32000 : 64000;
    encoder.encode(samples.subarray(read, read + size), 48000, bitrate);
  }
  encoder.finish();
  return packets;
}

test('speech from the real encoder goes through a real server and comes out of a real hub', async (t) => {
  const speech = makeSpeech({ seconds: 4.005, seed: 4 });
  const packets = await runInJsi(encodeAsThePhoneDoes, { input: [...speech], modules: PHONE_ENCODER });
  assert.equal(packets.length, 402);
  // 80 bytes in 10 ms is 64 kbps. Configurations 16 to 31 are CELT, the low-delay mode (RFC 6716, section 3.1).
  const sizes = packets
    .map(({ length }) => length)
    .filter((size, index) => size !== packets[index - 1]?.length);
  assert.deepEqual(sizes, [80, 40, 80]);
  assert.ok(packets.every((packet) => packet[0] >> 3 >= 16));

  const stack = await startStack();
  t.after(() => stack.close());
  const { hub } = stack.admin;
  await hub.goLive();
  const startMs = Date.now();
  for (const [index, packet] of packets.entries()) {
    await sleep(Math.max(0, startMs + index * FRAME_MS - Date.now()));
    hub.sendFrames([Uint8Array.from(packet)]);
  }
  assert.equal((await hub.stop()).problem, null);

  await stack.waitForLog('live_stop', 'ok');
  const share = shareHeard(speech, readWav(stack.speakerFile));
  assert.ok(share > 0.8, `${share} of the speech was heard`);
});

test('bad calls throw, and the encoder works after them', async () => {
  const { accepted, sizes } = await runInJsi(() => {
    const [frame, packet] = [new Float32Array(480), new Uint8Array(1275)];
    const outsideItsBuffer = { buffer: new ArrayBuffer(8), byteOffset: 9, byteLength: 1920 };
    const badWhileClosed = [
      () => opus.encode(frame, packet),
      () => opus.open(),
      () => opus.open(NaN),
      () => opus.open(1e9),
    ];
    const badWhileOpen = [
      () => opus.encode(),
      () => opus.encode(1, 2),
      () => opus.encode(null, packet),
      () => opus.encode([...frame], packet),
      () => opus.encode(new Float32Array(0), packet),
      () => opus.encode(new Float32Array(961), packet),
      () => opus.encode(outsideItsBuffer, packet),
      () => opus.encode(frame, {}),
      () => opus.encode(frame, new Uint8Array(0)),
    ];
    const isAccepted = (call) => {
      try {
        call();
        return true;
      } catch {
        return false;
      }
    };

    const accepted = badWhileClosed.filter(isAccepted);
    opus.open(64000);
    accepted.push(...badWhileOpen.filter(isAccepted));
    const frames = [new Float32Array(480).fill(NaN), frame, new Float32Array(960)];
    const sizes = frames.map((samples) => opus.encode(samples, packet));
    opus.close();
    opus.close();
    accepted.push(...badWhileClosed.filter(isAccepted));
    return { accepted: accepted.map(String), sizes };
  });
  assert.deepEqual(accepted, []);
  assert.deepEqual(sizes, [80, 80, 160]);
});
