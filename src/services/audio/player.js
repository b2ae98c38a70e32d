import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

// expo-audio drops the promise of a browser's play(), which rejects when the audio is cut short before it starts,
// comes before the first tap on the page, or fails. The last also arrives as a status, and the others are no fault.
function ignoreRefusedPlay(event) {
  const { name, message } = event.reason ?? {};
  if (name === 'NotSupportedError' || message?.includes('play()')) event.preventDefault();
}

if (Platform.OS === 'web') window.addEventListener('unhandledrejection', ignoreRefusedPlay);

export function openPlayer(source, options, onStatus) {
  const player = createAudioPlayer(source, options);
  const subscription = player.addListener('playbackStatusUpdate', onStatus);
  function close() {
    subscription.remove();
    // `remove` only takes the player off expo-audio's list. `release` frees it.
    player.remove();
    player.release();
  }
  return { player, close };
}
