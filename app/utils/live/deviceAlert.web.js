import { Vibration } from 'react-native';

const PATTERNS_MS = { warning: [300], offAir: [500, 250, 500, 250, 900] };

export const raiseAlert = (kind) => Vibration.vibrate(PATTERNS_MS[kind]);

export function clearAlert() {}
