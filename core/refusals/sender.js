export const SENDER_REFUSALS = {
  microphone_interrupted: [409, "The broadcaster's microphone was interrupted"],
  stopped_cut_off: [503, 'The connection was down when you stopped, so your last words were not played'],

  // What keeps this device's microphone off the air.
  permission_denied: [
    409,
    'Going live needs the microphone, to carry your voice to the mosque. Allow it for this app in Settings, then try again',
  ],
  permission_denied_browser: [
    409,
    'Going live needs the microphone, to carry your voice to the mosque. Open the site settings beside the address bar, allow the microphone, then try again',
  ],
  no_microphone: [409, 'No microphone was found. Connect one and try again'],
  microphone_busy: [
    409,
    'The microphone could not be opened. End any call or app that is using it, and try again',
  ],
  microphone_lost: [409, 'The microphone was disconnected or stopped working'],
  microphone_failed: [409, "This device could not capture the microphone's sound"],
  phone_call: [
    409,
    'A call or another app took the microphone. Turn on Do Not Disturb before you go live again',
  ],
  app_in_background: [409, 'Keep the app open until it shows “On air”. After that you can lock the phone'],
  needs_development_build: [
    409,
    'Live needs a development build of the app, because Expo Go has no Opus encoder. Everything else works here',
  ],
  unsupported_browser: [
    409,
    'This browser cannot send live sound. Use the phone app, or an up-to-date Chrome or Edge',
  ],
  insecure_page: [
    409,
    'Browsers allow the microphone only on encrypted pages. Open the app at an address that starts with https://',
  ],
  page_outdated: [409, 'Part of the app could not be loaded. Check the connection, then reload this page'],

  // Warnings while on air.
  reconnecting: [503, 'The connection is down. Your last 10 seconds are kept, and play when it returns'],
  time_limit_near: [409, 'The broadcast is about to reach its limit of 90 minutes'],
  microphone_stalled: [409, 'The microphone has stopped, so the mosque hears nothing'],
  microphone_silent: [409, 'The microphone has given no sound for 10 seconds. Check that it is not muted'],
  too_loud: [409, 'Too loud. Hold the microphone further away'],
};
