// An alert is a vibration, and a silent local notification that says why on the lock screen. Android's battery saver
// drops an app's own vibration, but not that of a notification in the class of alarms.
import { Platform, Vibration } from 'react-native';

/** Android's patterns alternate pauses and buzzes. iOS has one length of buzz, and takes the times between them. */
const PATTERNS_MS =
  Platform.OS === 'android'
    ? { warning: [0, 300], offAir: [0, 500, 250, 500, 250, 900] }
    : { warning: [0], offAir: [0, 800, 800] };

/** Each alert replaces the one before. */
const NOTIFICATION_ID = 'live';

/** Loaded with the first broadcast, since Expo Go has only part of it. */
let notifications = null;

async function createChannels(names) {
  const { AndroidAudioUsage, AndroidImportance, AndroidNotificationVisibility } = notifications;
  for (const [kind, vibrationPattern] of Object.entries(PATTERNS_MS)) {
    await notifications.setNotificationChannelAsync(kind, {
      name: names[kind],
      importance: AndroidImportance.HIGH,
      lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
      sound: null,
      enableVibrate: true,
      vibrationPattern,
    });
  }
}

/** `names` are what Android's settings call the kinds `warning` and `offAir`. A refusal leaves the plain vibration. */
export async function permitAlerts(names, onAsking) {
  notifications = require('expo-notifications');
  // In front, the screen says it. Android vibrates only for a notification that may sound, and ours have no sound.
  const inFront = {
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  };
  notifications.setNotificationHandler({ handleNotification: async () => inFront });
  if (Platform.OS === 'android') await createChannels(names);
  const { granted, canAskAgain } = await notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return;
  onAsking();
  await notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
}

export function raiseAlert(kind, { title, body }) {
  // iOS ignores a vibration while another's pattern runs.
  Vibration.cancel();
  Vibration.vibrate(PATTERNS_MS[kind]);
  const content = { title, body, sound: false, vibrate: PATTERNS_MS[kind] };
  const trigger = Platform.OS === 'android' ? { channelId: kind } : null;
  notifications?.scheduleNotificationAsync({ identifier: NOTIFICATION_ID, content, trigger }).catch(() => {});
}

export function clearAlert() {
  notifications?.dismissNotificationAsync(NOTIFICATION_ID).catch(() => {});
}
