import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { CALL_TIMEOUT_MS } from '../../../../client/api.js';
import { CHECK_TIMEOUT_MS, transfer } from '../../../utils/recordings/transfer';

let request;

function startUpload(options) {
  const result = {};
  transfer({ method: 'POST', url: 'https://mosque.example.org', headers: {}, body: {}, ...options }).then(
    () => (result.outcome = 'answered'),
    (error) => (result.outcome = error.code ?? error.name),
  );
  return result;
}

async function sendAndWait(loaded, waitMs) {
  request.upload.onprogress({ loaded, total: 100 });
  await jest.advanceTimersByTimeAsync(waitMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  request = { upload: {}, open: jest.fn(), setRequestHeader: jest.fn(), send: jest.fn(), abort: jest.fn() };
  global.XMLHttpRequest = jest.fn(() => request);
});
afterEach(() => jest.restoreAllMocks().useRealTimers());

test('a slow upload lasts as long as it advances, and then waits for the check', async () => {
  const onProgress = jest.fn();
  const result = startUpload({ onProgress });
  for (let loaded = 1; loaded < 100; loaded += 1) await sendAndWait(loaded, CALL_TIMEOUT_MS - 1);
  await sendAndWait(100, CHECK_TIMEOUT_MS - 1);
  request.onload();
  await jest.advanceTimersByTimeAsync(0);
  expect(result.outcome).toBe('answered');
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(jest.getTimerCount()).toBe(0);
});

test("Android's doubled count shows the true share, and waits for the check without a last report", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onProgress = jest.fn();
  const result = startUpload({ onProgress });
  await sendAndWait(178, CHECK_TIMEOUT_MS - 1);
  expect(result.outcome).toBeUndefined();
  expect(onProgress).toHaveBeenLastCalledWith(0.89);
});

test('this React Native still counts twice on Android: once it does not, the halving must go', () => {
  const file =
    'react-native/ReactAndroid/src/main/java/com/facebook/react/modules/network/ProgressRequestBody.kt';
  expect(readFileSync(`${__dirname}/../../../node_modules/${file}`, 'utf8')).toContain(
    'super.write(data, offset, byteCount)',
  );
});

test('15 s without a new byte cut it off, even if progress is still being reported', async () => {
  const result = startUpload();
  await sendAndWait(10, CALL_TIMEOUT_MS - 1);
  expect(result.outcome).toBeUndefined();
  await sendAndWait(10, 1);
  expect(result.outcome).toBe('no_connection');
  expect(request.abort).toHaveBeenCalled();
});

test('a server that never connects, or never answers, is given up', async () => {
  const unconnected = startUpload();
  await jest.advanceTimersByTimeAsync(CALL_TIMEOUT_MS);
  const unanswered = startUpload();
  await sendAndWait(100, CHECK_TIMEOUT_MS);
  expect([unconnected.outcome, unanswered.outcome]).toEqual(['no_connection', 'no_connection']);
});

test('an upload that was cancelled beforehand sends nothing', async () => {
  const cancelling = new AbortController();
  cancelling.abort();
  const result = startUpload({ signal: cancelling.signal });
  await jest.advanceTimersByTimeAsync(0);
  expect(result.outcome).toBe('AbortError');
  expect(request.send).not.toHaveBeenCalled();
});
