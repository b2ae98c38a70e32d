import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import AppShell from '../components/layout/AppShell';
import StartFailureScreen from '../screens/StartFailureScreen';
import { logError } from '../services/log';
import { usePrefs } from '../store/prefs';
import { fillStore, store } from '../store/store';

preventAutoHideAsync();

const logFailedTap = (error) => logError('a tap', error);

function Themed({ children }) {
  return (
    <AppShell theme={usePrefs().theme} onFailure={logFailedTap}>
      {children}
    </AppShell>
  );
}

async function tryToStart(start) {
  try {
    await fillStore();
    await start?.();
    return { error: null };
  } catch (error) {
    return { error };
  } finally {
    hide();
  }
}

/** The store and the look around an app, which is shown once its records are open and `start` has run. */
export default function AppRoot({ start, children }) {
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    tryToStart(start).then(setOutcome);
  }, [start]);
  const retry = () => tryToStart(start).then(setOutcome);
  return (
    <Provider store={store}>
      <Themed>
        {outcome?.error ? <StartFailureScreen error={outcome.error} onRetry={retry} /> : outcome && children}
      </Themed>
    </Provider>
  );
}
