import { execFile } from 'node:child_process';

const RECHECK_MS = 60_000;

/**
 * Says that ffmpeg is missing before an adhan finds out. Once it has run it is not tried again, since starting a
 * program holds up live frames. Returns a function that stops the watch.
 */
export function watchFfmpeg({ troubles, clock }) {
  const stopped = new AbortController();
  let timer;

  function check() {
    execFile('ffmpeg', ['-version'], { signal: stopped.signal }, (error) => {
      if (stopped.signal.aborted) return;
      if (!error) return troubles.clear('hub_ffmpeg_missing');
      troubles.raise('hub_ffmpeg_missing');
      timer = clock.setTimeout(check, RECHECK_MS);
    });
  }

  check();
  return () => {
    stopped.abort();
    clock.clearTimeout(timer);
  };
}
