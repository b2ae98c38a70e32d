import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'trip';

/** A browser, or a phone that is saving power, may refuse. The trip records all the same. */
export const setScreenKeptOn = (isOn) =>
  (isOn ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(() => {});
