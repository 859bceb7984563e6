import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsLiveHere } from '../redux/liveSlice';
import { METERS } from '../utils/live/meters';
import { createRecorder } from '../utils/recordings/recorder';
import { holdAudio } from '../utils/recordings/releaseAudio';

const IDLE = { phase: 'idle' };

/**
 * Records from the microphone. However a recording ends, what it holds goes to `onRecorded(file)`.
 * `phase` is idle, starting or recording. `note` is the `recorder.notes` key of what went unlike the user's wish.
 */
export function useRecorder(onRecorded) {
  const isLiveHere = useSelector(selectIsLiveHere);
  const [state, setState] = useState(IDLE);
  const latestOnRecorded = useRef(onRecorded);
  const running = useRef(null);

  useEffect(() => {
    latestOnRecorded.current = onRecorded;
  });
  useEffect(() => (isLiveHere ? undefined : () => running.current?.abort()), [isLiveHere]);

  async function record(recorder, session) {
    const { maxSec } = recorder;
    let note;
    function cutOff(cause) {
      note ??= cause;
      session.abort();
    }

    function onProgress({ elapsedSec, peak }) {
      METERS.microphone.show(peak);
      const wholeSec = Math.floor(elapsedSec);
      setState((old) => (old.elapsedSec === wholeSec ? old : { ...old, elapsedSec: wholeSec }));
      if (elapsedSec >= maxSec) cutOff('limit');
    }

    async function finish() {
      const file = await recorder.finish();
      METERS.microphone.reset();
      setState({ ...IDLE, note: file ? note : 'too_short' });
      if (file) latestOnRecorded.current(file);
    }

    const release = await holdAudio(async () => {
      if (session.signal.aborted) return finish;
      await recorder.start({ onProgress, onInterrupted: () => cutOff('interrupted') });
      setState({ phase: 'recording', elapsedSec: 0, maxSec });
      return finish;
    });
    if (session.signal.aborted) release();
    else session.signal.addEventListener('abort', release);
  }

  async function start() {
    if (isLiveHere) return;
    const session = (running.current = new AbortController());
    setState({ phase: 'starting' });
    let recorder;
    try {
      recorder = await createRecorder();
      await record(recorder, session);
    } catch (error) {
      await recorder?.finish();
      setState({ ...IDLE, note: error.name === 'Refusal' ? error.code : 'failed' });
    }
  }

  const forgetNote = () => setState((old) => ({ ...old, note: undefined }));
  return { ...state, start, stop: () => running.current?.abort(), forgetNote };
}
