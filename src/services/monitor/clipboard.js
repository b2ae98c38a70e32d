import { getStringAsync } from 'expo-clipboard';

/** Empty when there is no text, and on iOS also when the rider refuses the paste. */
export const readClipboardText = () => getStringAsync();
