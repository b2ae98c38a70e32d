import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { logError } from './log';

const TAG = 'trip';

/** A browser, or a phone that is saving power, may refuse. The trip records all the same. */
export const setScreenKeptOn = (isOn) =>
  (isOn ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch((error) =>
    logError('keeping the screen on', error),
  );
