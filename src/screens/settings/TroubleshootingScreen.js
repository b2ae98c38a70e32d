import ButtonRow from '../../components/controls/ButtonRow';
import PillButton from '../../components/controls/PillButton';
import Card from '../../components/layout/Card';
import Page from '../../components/layout/Page';
import Section from '../../components/layout/Section';
import AppText from '../../components/text/AppText';
import { useDialogs } from '../../context/DialogContext';
import { deleteKeptRide, getKeptRide, shareKeptRide } from '../../services/recorder/keptRide';
import { shareErrorLog } from '../../services/troubleshooting';
import { defineQuery } from '../../store/queries';
import { dayText } from '../../utils/dates';
import { PrefSwitch } from './PrefControls';

const useKeptRide = defineQuery('keptRide', getKeptRide);

const DELETE = {
  title: 'Delete these readings?',
  text: 'The trip itself is kept.',
  action: 'Delete readings',
};

function KeptRide({ ride }) {
  const dialogs = useDialogs();
  async function askToDelete() {
    if (await dialogs.confirm(DELETE)) await deleteKeptRide();
  }
  return (
    <Card>
      <AppText>
        Kept from “{ride.title}”, {dayText(ride.day)}. Anyone you send them to can see where you rode.
      </AppText>
      <ButtonRow>
        <PillButton icon="share-outline" label="Share readings" onPress={shareKeptRide} />
        <PillButton kind="danger" icon="trash-outline" label="Delete" onPress={askToDelete} />
      </ButtonRow>
    </Card>
  );
}

export default function TroubleshootingScreen({ navigation }) {
  const { data: ride } = useKeptRide();
  return (
    <Page title="Report a problem" onBack={() => navigation.goBack()}>
      <Section title="Something went wrong">
        <Card>
          <AppText tone="inkSoft">
            The app keeps a short list of its own errors. It holds no places, notes or monitor keys, and goes
            nowhere unless you share it.
          </AppText>
          <PillButton icon="share-outline" label="Share error log" onPress={shareErrorLog} />
        </Card>
      </Section>
      <Section title="A figure looks wrong">
        <Card isDivided>
          <PrefSwitch
            name="keepsNextRide"
            icon="pulse-outline"
            title="Keep the next trip’s readings"
            detail="They hold your whole route, even during a pause"
          />
        </Card>
        {ride && <KeptRide ride={ride} />}
      </Section>
    </Page>
  );
}
