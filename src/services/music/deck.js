import { LOWERED_MUSIC_VOLUME, MUSIC_STATUS_EVERY_MS } from '../../config/music';
import { endOverdueSound, isMusicLowered, onSoundChange } from '../audio/channel';
import { noteMusicStopped, prepareForMusic } from '../audio/mode';
import { openPlayer } from '../audio/player';

// iOS would otherwise end the audio session between tracks, and could not restart it while locked.
const OPTIONS = { updateInterval: MUSIC_STATUS_EVERY_MS, keepAudioSessionActive: true };

/** The one music player, with its lock-screen controls. It stays lowered for as long as a sound plays. */
export function createDeck(onStatus) {
  const { player, close } = openPlayer(null, OPTIONS, (status) => {
    // These reports keep coming while timers are stopped, so a stuck sound cannot leave the music lowered.
    endOverdueSound();
    onStatus(status);
  });
  const stopMatching = onSoundChange(matchVolume);
  let hasLockScreen = false;

  function matchVolume() {
    player.volume = isMusicLowered() ? LOWERED_MUSIC_VOLUME : 1;
  }

  function showOnLockScreen(metadata) {
    // Android lets the lock screen's service start only from the foreground, where the first track is chosen.
    if (hasLockScreen) player.updateLockScreenMetadata(metadata);
    else player.setActiveForLockScreen(true, metadata, { showSeekBackward: true, showSeekForward: true });
    hasLockScreen = true;
  }

  function pause() {
    player.pause();
    noteMusicStopped();
  }

  return {
    load(uri, title) {
      player.replace({ uri });
      // A browser's player forgets its volume with its source.
      matchVolume();
      showOnLockScreen({ title });
    },
    async play() {
      await prepareForMusic();
      player.play();
    },
    pause,
    // Unless told otherwise, iOS may land anywhere near the time.
    seek: (sec) => player.seekTo(sec, 0, 0),
    positionSec: () => player.currentTime,
    /** Null while it is loading, when Android reads as paused whatever was asked. */
    isPlaying: () => (player.isBuffering ? null : !player.paused),
    close() {
      stopMatching();
      pause();
      player.clearLockScreenControls();
      close();
    },
  };
}
