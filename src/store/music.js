import { useSyncExternalStore } from 'react';
import { getMusic, onMusicChange } from '../services/music/playback';
import { listTracks } from '../services/music/tracks';
import { defineQuery } from './queries';

export const useTracks = defineQuery('musicTracks', listTracks);

/** One field of what is playing. It bypasses Redux, as the position changes twice a second for one view only. */
export const useMusic = (field) => useSyncExternalStore(onMusicChange, () => getMusic()[field]);
