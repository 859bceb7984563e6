import { createHubClient } from '../../../client/hub.js';
import { Broadcast } from './Broadcast.js';
import { PhoneCapture } from './phone/PhoneCapture.js';

/** A phone has nothing to load ahead. */
export function prepareBroadcast() {}

/** Goes live from a phone, and returns `{ stop(options) }`. Broadcast.js lists the events. */
export function startBroadcast({ api, mosqueId, acknowledge, notificationTexts, onEvent }) {
  const capture = new PhoneCapture(notificationTexts);
  const broadcast = new Broadcast({ capture, hub: createHubClient(api, mosqueId), onEvent });
  // React Native's sockets cannot switch off Nagle's algorithm.
  broadcast.start({ acknowledge, receipts: true });
  return broadcast;
}
