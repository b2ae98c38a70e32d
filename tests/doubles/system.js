// What the doubles must know of the phone. React Native is required at each call, as killing the app renews it.
export const isAndroid = () => require('react-native').Platform.OS === 'android';

/** Locked, behind another app, or with its activity destroyed. */
export const isAway = () => require('react-native').AppState.currentState === 'background';
