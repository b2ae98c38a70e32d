import { useCallback } from 'react';
import { useDialogs } from '../context/DialogContext';
import { placeDetail, placeTitle } from '../logic/places/wording';
import { getNearbyPlaces } from '../services/places/nearby';
import { markPlace } from '../services/places/storage';
import { getPrefs } from '../services/prefs';

const SILENCE = { value: 'silenced', label: 'Silence this place' };
const GONE = { value: 'gone', label: 'It is gone' };
const TELL = { value: 'told', label: 'Tell me again' };

const CHOICES = { null: [SILENCE, GONE], silenced: [TELL, GONE], gone: [TELL] };

/** A function that offers to silence a place or mark it as gone. It takes a place, or the id of one nearby. */
export function useAskAboutPlace() {
  const dialogs = useDialogs();
  return useCallback(
    async (placeOrId) => {
      const place = placeOrId.id ? placeOrId : getNearbyPlaces().find(({ id }) => id === placeOrId);
      if (!place) return;
      const title = placeTitle(place, (await getPrefs()).units);
      if (place.isDemo) {
        await dialogs.tell({
          title,
          text: 'On a real trip you could silence this place, or mark it as gone.',
        });
        return;
      }
      const choice = await dialogs.choose({
        title,
        text: placeDetail(place),
        choices: CHOICES[place.status],
        cancel: 'Leave it as it is',
      });
      if (choice) await markPlace(place, choice === TELL.value ? null : choice).catch(dialogs.tellFailure);
    },
    [dialogs],
  );
}
