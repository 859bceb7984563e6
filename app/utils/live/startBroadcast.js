import opus from 'mosque-opus';
import { Sender } from '../../../client/live/sender.js';
import { Voice } from '../../../client/live/voice.js';
import { PhoneEncoder } from './phone/PhoneEncoder.js';
import { PhoneMicrophone } from './phone/PhoneMicrophone.js';

/** A phone has nothing to load ahead. */
export function prepareBroadcast() {}

/** Goes live from a phone with the Sender's options. Returns `act(action, value)`, which calls the Sender's method. */
export function startBroadcast({ notificationTexts, ...options }) {
  const microphone = new PhoneMicrophone({ ...notificationTexts, onStop: () => sender.stop() });
  const sender = new Sender({ ...options, voice: new Voice(microphone, new PhoneEncoder(opus)) });
  sender.start();
  return (action, value) => sender[action](value);
}
