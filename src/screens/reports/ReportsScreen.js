import ListRow from '../../components/controls/ListRow';
import PillButton from '../../components/controls/PillButton';
import Card from '../../components/layout/Card';
import EmptyState from '../../components/layout/EmptyState';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import PageList from '../../components/layout/PageList';
import AppText from '../../components/text/AppText';
import Badge from '../../components/text/Badge';
import { UNASSIGNED_NAME } from '../../config/devices';
import { REPORT_SECTIONS } from '../../config/reports';
import { coversRides, showsCoordinates } from '../../logic/reports/definition';
import { listReports } from '../../services/reports';
import { defineQuery } from '../../store/queries';
import { periodText } from '../../utils/dates';

const useReports = defineQuery('reports', listReports);

const NONE_YET = 'No saved reports yet. Make one for your own records, or to send to a technician.';

function SavedReport({ report: { id, createdAt, deviceName, ...definition }, onOpen }) {
  const contents = definition.sections.map((key) => REPORT_SECTIONS[key]);
  if (definition.hasRideTables && coversRides(definition.sections)) contents.push('Ride by ride');
  return (
    <Card isDivided>
      <ListRow
        icon="document-text-outline"
        title={deviceName ?? UNASSIGNED_NAME}
        detail={periodText(definition)}
        onPress={() => onOpen(definition)}
      >
        <AppText variant="note" tone="accentInk">
          {contents.join(' · ')}
        </AppText>
        {showsCoordinates(definition) && (
          <Badge tone="warn" icon="location-outline" label="Includes coordinates" />
        )}
      </ListRow>
    </Card>
  );
}

export default function ReportsScreen({ navigation }) {
  const open = (definition) => navigation.navigate('Report', { definition });
  const footer = (
    <PillButton kind="gold" icon="add" label="New report" onPress={() => navigation.navigate('NewReport')} />
  );
  return (
    <Page title="Reports" scrolls={false} footer={footer}>
      <Loaded query={useReports()}>
        {(reports) => (
          <PageList
            data={reports}
            renderItem={({ item }) => <SavedReport report={item} onOpen={open} />}
            ListEmptyComponent={<EmptyState icon="document-text-outline" text={NONE_YET} />}
          />
        )}
      </Loaded>
    </Page>
  );
}
