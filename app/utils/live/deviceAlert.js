import { Vibration } from 'react-native';

const PATTERNS_MS = { warning: [0, 300], offAir: [0, 500, 250, 500, 250, 900] };

export async function permitAlerts(onAsking) {
  const { AudioManager } = require('react-native-audio-api');
  if ((await AudioManager.checkNotificationPermissions()) !== 'Undetermined') return;
  onAsking();
  await AudioManager.requestNotificationPermissions();
}

export const raiseAlert = (kind) => Vibration.vibrate(PATTERNS_MS[kind]);

export function clearAlert() {}
