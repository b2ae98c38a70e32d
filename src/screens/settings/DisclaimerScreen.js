import Page from '../../components/layout/Page';
import AppText from '../../components/text/AppText';
import Disclaimer from '../../components/text/Disclaimer';
import { usePrefs } from '../../store/prefs';
import { dayAt, dayText } from '../../utils/dates';

export default function DisclaimerScreen({ navigation }) {
  const { disclaimerAcceptedAt } = usePrefs();
  return (
    <Page title="Disclaimer" onBack={() => navigation.goBack()}>
      <Disclaimer />
      <AppText variant="note" tone="inkSoft">
        You accepted this on {dayText(dayAt(disclaimerAcceptedAt))}.
      </AppText>
    </Page>
  );
}
