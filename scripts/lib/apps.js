import { inRoot } from './commands.js';

// A browser keeps records per origin, so a port that changed between runs would hide them.
export const APPS = {
  phone: {
    name: 'Wheelchair Trip Tracker',
    port: 8790,
    project: inRoot(),
    output: inRoot('dist'),
    sources: ['index.js', 'App.js', 'public'],
  },
  desktop: {
    name: 'Wheelchair Trip Tracker Desktop',
    port: 8791,
    project: inRoot('desktop'),
    output: inRoot('desktop/dist'),
    sources: ['desktop'],
    env: { EXPO_PUBLIC_DATABASE: 'desktop-library.db' },
    isInstallable: true,
  },
};

export function findApp(key = 'phone') {
  if (!Object.hasOwn(APPS, key)) {
    throw new Error(`There is no app called "${key}". Choose ${Object.keys(APPS).join(' or ')}.`);
  }
  return APPS[key];
}
