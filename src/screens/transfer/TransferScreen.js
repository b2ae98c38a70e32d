import PillButton from '../../components/controls/PillButton';
import Card from '../../components/layout/Card';
import Page from '../../components/layout/Page';
import Section from '../../components/layout/Section';
import AppText from '../../components/text/AppText';
import { useDialogs } from '../../context/DialogContext';
import { isSharingSure } from '../../services/files/share';
import { exportTrips } from '../../services/transfer/exportTrips';
import { noteBackup } from '../../services/transfer/lastBackup';
import ExportButtons from './ExportButtons';
import ImportCard from './ImportCard';
import TripChooser from './TripChooser';
import { useBackupState } from './useBackupState';

const BACKUP = [{ format: 'export', label: 'Export everything', kind: 'gold' }];

const SAVED_QUESTION = {
  title: 'Did you save the backup?',
  text: 'Keep it somewhere other than this phone. The app cannot see where it went.',
  action: 'Yes, it is saved',
  kind: 'gold',
  cancel: 'Not yet',
};

export default function TransferScreen({ navigation, route }) {
  const { lastBackupText } = useBackupState();
  const dialogs = useDialogs();
  const goBack = () => navigation.goBack();

  async function confirmBackup() {
    if (isSharingSure || (await dialogs.confirm(SAVED_QUESTION))) await noteBackup(Date.now());
  }

  if (route.params?.isChoosing) return <TripChooser onBack={goBack} />;
  return (
    <Page title="Export and import" onBack={goBack}>
      <Section title="Export">
        <Card>
          <AppText tone="inkSoft">
            One file with your trips, devices, records and reports. It is your backup, and the way to a new
            phone or the desktop app.
          </AppText>
          <AppText variant="strong">{lastBackupText}</AppText>
          <ExportButtons
            formats={BACKUP}
            onExport={(format, task) => exportTrips(format, null, task)}
            onExported={confirmBackup}
          />
          <PillButton
            icon="checkbox-outline"
            label="Choose trips"
            onPress={() => navigation.push('Transfer', { isChoosing: true })}
          />
        </Card>
      </Section>
      <Section title="Import">
        <ImportCard />
      </Section>
      <AppText variant="note" tone="inkSoft">
        An export file shows where you have been, so share it with care. It does not hold your music, your
        settings or a battery monitor’s key.
      </AppText>
    </Page>
  );
}
