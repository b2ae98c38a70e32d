import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { prefsFrom } from '../logic/prefs';
import { createListeners } from '../utils/listeners';
import { createQueue } from '../utils/queue';
import { logError } from './log';

const STORAGE_KEY = 'prefs';

const enqueue = createQueue();
const changes = createListeners();
let prefs = null;

function unitsOfLocale() {
  const [{ measurementSystem, regionCode }] = getLocales();
  // A browser gives only the region.
  const isImperial = measurementSystem ? measurementSystem !== 'metric' : ['US', 'GB'].includes(regionCode);
  return isImperial ? 'imperial' : 'metric';
}

function parse(json) {
  try {
    return JSON.parse(json);
  } catch (error) {
    logError('reading preferences', error);
    return null;
  }
}

async function load() {
  prefs ??= prefsFrom(parse(await AsyncStorage.getItem(STORAGE_KEY)), unitsOfLocale());
  return prefs;
}

/** It never rejects. While storage cannot be read it gives the defaults, and no change is saved over the rider's own. */
export const getPrefs = () =>
  enqueue(load).catch((error) => {
    logError('reading preferences', error);
    return prefsFrom(null, unitsOfLocale());
  });

export function changePrefs(fields) {
  return enqueue(async () => {
    const next = { ...(await load()), ...fields };
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(next));
    prefs = next;
    changes.tell(prefs);
  });
}

/** If this cannot be stored it holds for now, so that a full disk keeps nobody from an open trip. */
export const acceptDisclaimer = (disclaimerAcceptedAt) =>
  changePrefs({ disclaimerAcceptedAt }).catch(async (error) => {
    logError('a preference', error);
    prefs &&= { ...prefs, disclaimerAcceptedAt };
    changes.tell({ ...(await getPrefs()), disclaimerAcceptedAt });
  });

export const onPrefsChange = changes.listen;
