import { API_REFUSALS } from './refusals/api.js';
import { BROADCAST_REFUSALS } from './refusals/broadcast.js';
import { HARDWARE_REFUSALS } from './refusals/hardware.js';
import { INPUT_REFUSALS } from './refusals/input.js';
import { LIVE_REFUSALS } from './refusals/live.js';
import { SCHEDULE_REFUSALS } from './refusals/schedule.js';
import { SENDER_REFUSALS } from './refusals/sender.js';
import { SOUND_REFUSALS } from './refusals/sound.js';
import { TIMETABLE_REFUSALS } from './refusals/timetable.js';

/** Every reason the product gives for saying no, as `code: [HTTP status, English text]`. */
export const REFUSALS = {
  ...API_REFUSALS,
  ...BROADCAST_REFUSALS,
  ...HARDWARE_REFUSALS,
  ...INPUT_REFUSALS,
  ...LIVE_REFUSALS,
  ...SCHEDULE_REFUSALS,
  ...SENDER_REFUSALS,
  ...SOUND_REFUSALS,
  ...TIMETABLE_REFUSALS,
};

/** An expected failure. The code lets the app say it in the user's language. */
export class Refusal extends Error {
  constructor(code, params = {}) {
    const [status, text] = Object.hasOwn(REFUSALS, code) ? REFUSALS[code] : REFUSALS.internal;
    super(text.replace(/%\{(\w+)\}/g, (_, name) => params[name] ?? ''));
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
    this.params = params;
  }

  /** Rebuilds a refusal that crossed the wire. Its text is kept, since a newer peer may know more codes. */
  static fromJSON({ code, message, params }) {
    const refusal = new Refusal(code, params ?? {});
    if (message) refusal.message = message;
    return refusal;
  }

  /** Hides the details of an unexpected error from users, keeping it as the cause for the operator's log. */
  static from(error) {
    return error instanceof Refusal ? error : Object.assign(new Refusal('internal'), { cause: error });
  }

  toJSON() {
    const { code, message, params } = this;
    return Object.keys(params).length > 0 ? { code, message, params } : { code, message };
  }
}
