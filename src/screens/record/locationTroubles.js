/** `canAsk` is whether the system would still show its own question. */
export const LOCATION_TROUBLES = {
  denied: {
    title: 'Location permission is needed',
    text: 'A trip is drawn from your GPS position, so the app cannot record without it. Your position stays on this device.',
    canAsk: true,
  },
  blocked: {
    title: 'Location permission is turned off',
    text: 'A trip is drawn from your GPS position, and the app may no longer ask for it. In settings, allow Location while using the app. Your position stays on this device.',
  },
  approximate: {
    title: 'Precise location is needed',
    text: 'The app may see only your approximate area, which is too rough to measure a trip. In settings, turn on Precise location.',
  },
  servicesOff: {
    title: 'Location is switched off',
    text: 'Location services are off for the whole phone. Turn them on in settings, then come back.',
    settingsPage: 'locationServices',
  },
  failed: {
    title: 'GPS could not be started',
    text: 'The app keeps trying. If this stays, check that it may use Location, or close it and open it again.',
  },
};
