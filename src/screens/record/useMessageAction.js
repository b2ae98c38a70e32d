import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../context/DialogContext';
import { SCREEN_OFF_NOTE } from '../../logic/monitor/messages';
import { changePrefs } from '../../services/prefs';
import { countPausedStretch, restoreLocationAccess } from '../../services/recorder/controls';
import { useShownMonitor } from '../../store/power';
import { useLocationTrouble } from '../../store/recorder';
import { useOpenSettings } from '../useOpenSettings';
import { useAskAboutPlace } from '../usePlaceActions';
import { LOCATION_TROUBLES } from './locationTroubles';
import { useMonitorTrouble } from './useMessage';

/** What puts a message's trouble right, by its `offer`: `{ label, run }`, or nothing. */
function useRemedies() {
  const navigation = useNavigation();
  const openSettings = useOpenSettings();
  const { deviceId } = useShownMonitor();
  const { canAsk, settingsPage } = LOCATION_TROUBLES[useLocationTrouble()] ?? {};
  const settings = (page) => ({ label: 'Open settings', run: () => openSettings(page) });
  const forMonitor = {
    settings: settings(),
    equipment: {
      label: 'Enter the key again',
      run: () => navigation.navigate('ConnectedEquipment', { deviceId }),
    },
  };
  return {
    allowLocation: canAsk ? { label: 'Allow location', run: restoreLocationAccess } : settings(settingsPage),
    mendMonitor: forMonitor[useMonitorTrouble()?.remedy],
  };
}

/** The `{ label, onPress }` of a message's one button, if it has one. */
export function useMessageAction(message, { onEditObservation }) {
  const dialogs = useDialogs();
  const askAboutPlace = useAskAboutPlace();
  const remedy = useRemedies()[message?.offer];
  if (!message) return undefined;
  const { title, help, offer } = message;
  const ask = (text, action, cancel) => dialogs.confirm({ title, text, action, cancel, kind: 'gold' });

  async function showHelp() {
    if (!remedy) await dialogs.tell({ title, text: help });
    else if (await ask(help, remedy.label, 'Not now')) await remedy.run();
  }

  async function offerScreenOn() {
    const keepScreenOn = await ask(SCREEN_OFF_NOTE, 'Keep screen on', 'Got it');
    await changePrefs({ hasSeenScreenOffNote: true, keepScreenOn });
  }

  if (help) return { label: 'Help', onPress: showHelp };
  return {
    count: { label: 'Count', kind: 'gold', onPress: countPausedStretch },
    editObservation: { label: 'Edit', onPress: onEditObservation },
    silence: { label: 'Silence', onPress: () => askAboutPlace(message.placeId) },
    keepScreenOn: { label: 'More', onPress: offerScreenOn },
  }[offer];
}
