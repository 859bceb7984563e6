import * as Haptics from 'expo-haptics';

/** A tap that can be felt. Devices without a motor refuse it, which changes nothing for the user. */
export const feelTap = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => {});
