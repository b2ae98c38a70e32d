import PillButton from '../components/controls/PillButton';
import Card from '../components/layout/Card';
import Page from '../components/layout/Page';
import AppText from '../components/text/AppText';
import Notice from '../components/text/Notice';
import { shareDatabaseFile, shareErrorLog } from '../services/troubleshooting';
import { causeOf } from '../utils/failure';

export default function StartFailureScreen({ error, onRetry }) {
  return (
    <Page
      title="Your records did not open"
      footer={<PillButton isMain kind="gold" label="Try again" onPress={onRetry} />}
    >
      <Notice tone="danger" text={causeOf(error)} announces />
      <AppText tone="inkSoft">
        Nothing has been changed or deleted. If storage is full, free some space and try again. Do not
        reinstall the app: that would erase your trips.
      </AppText>
      {!error.isOpenElsewhere && (
        <Card>
          <AppText tone="inkSoft">
            If it keeps happening, keep a copy of the file. Someone may be able to rescue your trips from it.
            It holds all your routes and notes.
          </AppText>
          <PillButton icon="share-outline" label="Share records file" onPress={shareDatabaseFile} />
          <PillButton icon="document-text-outline" label="Share error log" onPress={shareErrorLog} />
        </Card>
      )}
    </Page>
  );
}
