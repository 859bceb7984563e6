import { Refusal } from '../core/refusal.js';
import { openAudio } from '../hub/audio/index.js';

export const CHIME = { kind: 'test' };

/** Opens outputs for an installer to try. A failure gives the device's own reason, which a hub only logs. */
export async function openTrialAudio(outputs) {
  const reasons = {};
  const logger = { warn: ({ output, cause }) => cause && (reasons[output] = cause), error() {} };
  const audio = await openAudio({ outputs, logger });

  function fail(output, code) {
    const reason = reasons[output] ?? new Refusal(code).message;
    const cure = /busy/.test(reason) ? '. If the hub has it: sudo systemctl stop mosque-broadcast-hub' : '';
    throw new Error(`${reason}${cure}`);
  }

  return {
    check: (output) => audio.check(output).catch(({ code }) => fail(output, code)),

    async play(output, source) {
      const sound = audio.prepare({ outputs: [output], source });
      sound.begin();
      const { failure } = await sound.done;
      if (failure) fail(output, failure);
    },

    close: audio.close,
  };
}
