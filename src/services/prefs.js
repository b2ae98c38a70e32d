import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { DEFAULT_PREFS } from '../config/prefs';
import { createListeners } from '../utils/listeners';
import { createQueue } from '../utils/queue';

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

async function load() {
  prefs ??= {
    ...DEFAULT_PREFS,
    units: unitsOfLocale(),
    ...JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)),
  };
  return prefs;
}

export const getPrefs = () => enqueue(load);

export function changePrefs(fields) {
  return enqueue(async () => {
    const next = { ...(await load()), ...fields };
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(next));
    prefs = next;
    changes.tell(prefs);
  });
}

export const onPrefsChange = changes.listen;
