import { Platform } from 'react-native';
import { CALL_TIMEOUT_MS } from '../../../client/api.js';
import { Refusal } from '../../../core/refusal.js';

/** After an upload's last byte, the system's buffers drain and the server reads the whole file through. */
export const CHECK_TIMEOUT_MS = 3 * 60_000;

export const isCancellation = (error) => error?.name === 'AbortError';

/**
 * Sends or fetches a file, for as long as it keeps advancing. `onProgress` gets 0 to 1. Resolves to the finished
 * XMLHttpRequest, which is used because fetch reports no upload progress.
 */
export function transfer({ method = 'GET', url, headers, body, responseType = 'text', onProgress, signal }) {
  const request = new XMLHttpRequest();
  let timer, cancel;

  return new Promise((resolve, reject) => {
    const fail = () => reject(new Refusal('no_connection'));
    cancel = () => reject(Object.assign(new Error('The transfer was cancelled'), { name: 'AbortError' }));
    if (signal?.aborted) return cancel();
    signal?.addEventListener('abort', cancel);

    function allow(patienceMs) {
      clearTimeout(timer);
      timer = setTimeout(fail, patienceMs);
    }

    // Android counts each uploaded byte twice, and so may leave out the last report (react-native#57870).
    const countsPerByte = body && Platform.OS === 'android' ? 2 : 1;
    let movedBytes = 0;
    (body ? request.upload : request).onprogress = ({ loaded, total }) => {
      if (loaded <= movedBytes) return;
      movedBytes = loaded;
      allow(body && loaded >= total ? CHECK_TIMEOUT_MS : CALL_TIMEOUT_MS);
      if (total > 0) onProgress?.(loaded / countsPerByte / total);
    };
    request.onload = () => resolve(request);
    request.onerror = request.ontimeout = fail;

    request.open(method, url);
    request.responseType = responseType;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    allow(CALL_TIMEOUT_MS);
    request.send(body);
  })
    .catch((error) => {
      request.abort();
      throw error;
    })
    .finally(() => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancel);
    });
}
