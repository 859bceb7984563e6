import { File, Paths } from 'expo-file-system';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { deleteLocalFiles } from '../../../utils/recordings/localFile';
import { indexMp3 } from '../../../utils/recordings/mp3';
import { playOnDevice } from '../../../utils/recordings/player';
import { playPreview } from '../../../utils/recordings/preview';

jest.mock('expo-file-system', () => require('./phoneFiles'));
jest.mock('../../../utils/recordings/player', () => ({ playOnDevice: jest.fn() }));

const ffmpeg = (args) =>
  execFileSync('ffmpeg', ['-v', 'fatal', ...args.split(' '), 'pipe:1'], { maxBuffer: 1e8 });
/** 20 s of noise, then 40 s of silence. */
const encode = (args) => ffmpeg(`-f lavfi -i anoisesrc=d=20:seed=1,apad=whole_dur=60 ${args}`);
const VARIABLE = encode('-q:a 2 -write_xing 0 -f mp3');
const CONSTANT = encode('-ar 44100 -b:a 320k -f mp3');

function localFile(...parts) {
  const { uri } = new File(Paths.cache, 'picked');
  fs.writeFileSync(uri, Buffer.concat(parts));
  return { uri };
}

async function previewSaved(bytes, fileKey) {
  File.downloadFileAsync.mockImplementation(async (url, { uri }, { headers }) => {
    expect(headers.Authorization).toBe('Bearer secret');
    fs.writeFileSync(uri, bytes.subarray(0, headers.Range && Number(headers.Range.split('-')[1]) + 1));
  });
  const api = {
    headers: { Authorization: 'Bearer secret' },
    recordingFileUrl: () => 'https://mosque.example.org/file',
  };
  const recording = { format: 'mp3', durationSec: 60, fileKey };
  await playPreview(api, { recording, startSec: 18, endSec: 23, signal: new AbortController().signal });
  return playOnDevice.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());
afterAll(() => fs.rmSync(Paths.cache, { recursive: true }));

test.each([
  ['a variable bitrate without a header', [VARIABLE], 60, true],
  ['a constant bitrate', [CONSTANT], 60, false],
  ['MPEG-2', [encode('-ar 22050 -q:a 5 -f mp3')], 60, true],
  ['MPEG-2.5', [encode('-ar 8000 -b:a 16k -f mp3')], 60, false],
  [
    'two files joined, with junk',
    [VARIABLE, Buffer.from('TAG and junk'), VARIABLE.subarray(0, -30)],
    120,
    true,
  ],
])('an mp3 of %s has its true length', async (name, parts, seconds, isVariable) => {
  const index = await indexMp3(localFile(...parts));
  expect([Math.round(index.durationSec), index.isVariable]).toEqual([seconds, isVariable]);
});

test('other files are left to the player', async () => {
  for (const bytes of [
    encode('-t 1 -f wav'),
    encode('-t 1 -movflags empty_moov -f mp4'),
    Buffer.alloc(0),
    Buffer.alloc(99),
  ])
    expect(await indexMp3(localFile(bytes))).toBeNull();
});

test('of a variable bitrate, the player gets just the trimmed seconds, and the file is fetched once while it lasts', async () => {
  const { source, startSec, endSec } = await previewSaved(VARIABLE, 'variable');
  expect([startSec, endSec]).toEqual([0, null]);
  const samples = [...ffmpeg(`-i ${source.uri} -ar 8000 -f u8`)];
  expect(samples.length / 8000).toBeCloseTo(5, 1);
  expect(Math.abs(samples.findLastIndex((sample) => Math.abs(sample - 128) > 5) / 8000 - 2)).toBeLessThan(
    0.06,
  );

  File.downloadFileAsync.mockClear();
  await previewSaved(VARIABLE, 'variable');
  expect(File.downloadFileAsync).not.toHaveBeenCalled();

  await deleteLocalFiles();
  await previewSaved(VARIABLE, 'variable');
  expect(File.downloadFileAsync).toHaveBeenCalled();
});

test('a constant bitrate is streamed, after a look at its beginning', async () => {
  expect(await previewSaved(CONSTANT, 'constant')).toMatchObject({
    source: { uri: 'https://mosque.example.org/file' },
    startSec: 18,
    endSec: 23,
  });
  expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);
});
