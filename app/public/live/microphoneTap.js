/* global AudioWorkletProcessor, registerProcessor */

// Passes the microphone's samples on, in browsers without MediaStreamTrackProcessor. The page gives the other end
// of the port to the worker that encodes them.
registerProcessor(
  'microphone-tap',
  class extends AudioWorkletProcessor {
    process([[samples]]) {
      if (samples) this.port.postMessage(samples);
      return true;
    }
  },
);
