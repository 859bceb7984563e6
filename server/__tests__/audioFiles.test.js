import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { MAX_RECORDING_SEC } from '../../core/records.js';
import { encode, upload, wav } from './support/audio.js';
import { ok, startTestServer } from './support/server.js';

const SAMPLES = new URL('../../../shared/data/audio/', import.meta.url);

const server = await startTestServer();
const mosque = await server.newMosque();

async function assertAccepted(file, format, durationSec, name = 'audio') {
  const recording = await ok(upload(server, mosque, new File([file], name, { type: 'audio/mpeg' })));
  const sha256 = createHash('sha256').update(file).digest('hex');
  const expected = {
    format,
    durationSec,
    trimStartSec: 0,
    trimEndSec: durationSec,
    sizeBytes: file.length,
    sha256,
  };
  assert.deepEqual(recording, { ...recording, ...expected });
}

const tone = (seconds, rate = 16000) => `sine=d=${seconds}:r=${rate}`;
const firstHalf = (file) => file.subarray(0, file.length / 2);
const withDataSize = (file, size) => (file.writeUInt32LE(size, 40), file);
const bareMp3 = (source, ...args) =>
  encode(source, 'mp3', '-write_xing', '0', '-id3v2_version', '0', ...args);
const PICTURE = ['-f', 'lavfi', '-i', 'color=s=16x16:d=1'];

test('public sample files', { skip: !existsSync(SAMPLES) && 'the sample files are not here' }, async (t) => {
  const { files } = JSON.parse(readFileSync(new URL('expected.json', SAMPLES)));
  for (const { file, decodedDurationSec } of files) {
    const durationSec = Math.max(1, Math.round(decodedDurationSec));
    await t.test(file, () =>
      assertAccepted(readFileSync(new URL(file, SAMPLES)), file.slice(-3), durationSec),
    );
  }
});

describe('the length is what the file really holds', () => {
  // Its quiet start has a low bit rate, from which a length would be guessed several times too long.
  const quietThenLoud = "aevalsrc='if(lt(t,5),0,random(0)-0.5)':d=30:s=32000";
  const cases = {
    'a 3-minute mp3': [() => encode(tone(180, 8000), 'mp3'), 'mp3', 180],
    'a VBR mp3 with no header': [() => bareMp3(quietThenLoud, '-q:a', '2'), 'mp3', 30],
    'an mp3 cut short': [() => encode(tone(20), 'mp3').then(firstHalf), 'mp3', 10],
    'an mp3 that starts in mid-frame': [async () => (await bareMp3(tone(5))).subarray(50), 'mp3', 5],
    'two mp3s joined': [
      async () => Buffer.concat([await encode(tone(4), 'mp3'), await encode(tone(6), 'mp3')]),
      'mp3',
      10,
    ],
    'two mp3s of different rates joined': [
      async () => Buffer.concat([await bareMp3(tone(4, 48000)), await bareMp3(tone(6, 32000))]),
      'mp3',
      10,
    ],
    'an m4a cut short': [() => encode(tone(10), 'm4a', '-movflags', 'faststart').then(firstHalf), 'm4a', 5],
    'a fragmented m4a': [() => encode(tone(3), 'm4a', '-movflags', 'frag_keyframe+empty_moov'), 'm4a', 3],
    'a lossless m4a': [() => encode(tone(3), 'm4a', '-c:a', 'alac'), 'm4a', 3],
    'an m4a with a cover': [
      () =>
        encode(
          tone(3),
          'm4a',
          ...PICTURE,
          '-map',
          '0',
          '-map',
          '1',
          '-vf',
          'trim=end_frame=1',
          '-c:v',
          'png',
          '-disposition:v',
          'attached_pic',
        ),
      'm4a',
      3,
    ],
    "a dictaphone's ADPCM wav": [() => encode(tone(4), 'wav', '-c:a', 'adpcm_ima_wav'), 'wav', 4],
    'a wav cut short': [() => firstHalf(wav(8)), 'wav', 4],
    'a wav whose recorder died before writing its length': [() => withDataSize(wav(6), 0), 'wav', 6],
    'a wav named .MP3': [() => wav(2), 'wav', 2, 'ADHAN.MP3'],
    'an Arabic file name': [() => wav(2), 'wav', 2, 'أذان الفجر (١).wav'],
    'a name with a path in it': [() => wav(2), 'wav', 2, '../../a.wav'],
    'exactly 3 hours': [() => wav(MAX_RECORDING_SEC, 100), 'wav', MAX_RECORDING_SEC],
  };
  for (const [name, [make, ...expected]] of Object.entries(cases)) {
    test(name, async () => assertAccepted(await make(), ...expected));
  }
});

describe('anything else is refused, and leaves nothing behind', () => {
  const noise = Buffer.from(fc.sample(fc.nat(255), { seed: 1, numRuns: 50_000, unbiased: true }));
  const cases = {
    'over 3 hours': [() => wav(MAX_RECORDING_SEC + 1, 100), 413, 'file_too_long'],
    'an empty file': [() => Buffer.alloc(0)],
    "a download's error page": [() => Buffer.from('<!doctype html><h1>404</h1>')],
    'random bytes': [() => noise],
    'a tag with no sound': [() => Buffer.concat([Buffer.from('ID3\x03\0\0\0\0\0\0'), noise])],
    'a wav with no samples': [() => wav(0)],
    'an m4a cut before its index': [() => encode(tone(10), 'm4a').then(firstHalf)],
    'a film': [() => encode(tone(1), 'mp4', ...PICTURE, '-c:v', 'mpeg4')],
    'a playlist of files': [() => Buffer.from("ffconcat version 1.0\nfile 'other.wav'\n")],
    ...Object.fromEntries(
      ['ogg', 'flac', 'webm', 'aac'].map((type) => [type, [() => encode(tone(1), type)]]),
    ),
  };
  for (const [name, [make, status = 415, code = 'file_not_audio']] of Object.entries(cases)) {
    test(name, async () => {
      const before = await server.storedFiles();
      const reply = await upload(server, mosque, new File([await make()], 'adhan.mp3'));
      assert.deepEqual([reply.status, reply.code], [status, code]);
      assert.deepEqual(await server.storedFiles(), before);
    });
  }
});
