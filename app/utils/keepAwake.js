import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Returns the function that lets the screen sleep again. A browser may refuse, which does no harm. */
export function keepScreenAwake(tag) {
  const activation = activateKeepAwakeAsync(tag);
  activation.catch(() => {});
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
