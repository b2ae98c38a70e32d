import PillButton from '../components/controls/PillButton';
import Page from '../components/layout/Page';
import AppText from '../components/text/AppText';
import Notice from '../components/text/Notice';

export default function StartFailureScreen({ error, onRetry }) {
  return (
    <Page
      title="Your records did not open"
      footer={<PillButton isMain kind="gold" label="Try again" onPress={onRetry} />}
    >
      <Notice tone="danger" text={error.message} announces />
      <AppText tone="inkSoft">
        Nothing has been changed or deleted. If storage is full, free some space and try again. Do not
        reinstall the app: that would erase your trips.
      </AppText>
    </Page>
  );
}
