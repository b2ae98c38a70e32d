import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import AppShell from '../components/layout/AppShell';
import Page from '../components/layout/Page';
import Progress from '../components/layout/Progress';
import StartFailureScreen from '../screens/StartFailureScreen';
import { logError } from '../services/log';
import { onReplayProgress } from '../services/recorder/restore';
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

/** Shown only while an open trip's whole journal is replayed, as after an update. */
function Replaying() {
  const [share, setShare] = useState(null);
  useEffect(
    () =>
      onReplayProgress((next) => {
        hide();
        setShare(next);
      }),
    [],
  );
  return (
    share !== null && (
      <Page title="Opening your trip">
        <Progress label="Reading the ride so far" share={share} />
      </Page>
    )
  );
}

async function tryToStart(start) {
  try {
    await fillStore();
    await start?.();
    return { error: null };
  } catch (error) {
    logError('start-up', error);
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
        {!outcome && <Replaying />}
        {outcome && (outcome.error ? <StartFailureScreen error={outcome.error} onRetry={retry} /> : children)}
      </Themed>
    </Provider>
  );
}
