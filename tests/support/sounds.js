import { recipes } from '../../scripts/sounds/recipes';
import { resetSpeaker, speaker } from '../doubles/packages/expo-audio';
import { vibrations } from '../doubles/packages/expo-haptics';
import { voice } from '../doubles/packages/expo-speech';

/** Clears what was heard, said and felt. Jest gives every asset the same id, so each sound is given its name. */
export function listenAfresh() {
  for (const { name } of recipes) jest.doMock(`../../assets/sounds/${name}.wav`, () => name);
  resetSpeaker();
  Object.assign(voice, { spoken: [], stops: 0 });
  vibrations.length = 0;
}

export const heardSounds = () => speaker.heard.map(({ source }) => source).filter((source) => !source.uri);
