import { AppState } from 'react-native';
import { createListeners } from '../utils/listeners';

const changes = createListeners();

// iOS is "inactive" under its notification shade or a prompt, with the app still in sight.
const isFront = (appState) => appState !== 'background';

let wasInFront = isFront(AppState.currentState);

/** Whether the rider can see the app. Ask at the moment of use: an answer kept across an `await` may be stale. */
export const isAppInFront = () => isFront(AppState.currentState);

AppState.addEventListener('change', (appState) => {
  if (isFront(appState) === wasInFront) return;
  wasInFront = isFront(appState);
  changes.tell(wasInFront);
});

/** Tells `listener(isInFront)` of each change. Gives the function that stops it. */
export const onAppFrontChange = changes.listen;
