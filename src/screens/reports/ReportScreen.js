import { useMemo, useState } from 'react';
import PillButton from '../../components/controls/PillButton';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import Notice from '../../components/text/Notice';
import { useDialogs } from '../../context/DialogContext';
import { buildReport } from '../../logic/reports/report';
import {
  deleteReport,
  exportReport,
  findSavedReport,
  readReportRows,
  readReportSummary,
  saveReport,
} from '../../services/reports';
import { usePrefs } from '../../store/prefs';
import { defineQuery } from '../../store/queries';
import { dayAt } from '../../utils/dates';
import ExportButtons from '../transfer/ExportButtons';
import ReportPreview from './ReportPreview';

const useSavedReportId = defineQuery('savedReportId', findSavedReport);
const useReportSummary = defineQuery('reportSummary', readReportSummary);
const useReportRows = defineQuery('reportRows', readReportRows);

const FORMATS = [
  { format: 'pdf', label: 'Export PDF', kind: 'gold' },
  { format: 'csv', label: 'Export CSV' },
];

const DELETE_QUESTION = {
  title: 'Delete this report?',
  text: 'Its trips and records stay as they are.',
  action: 'Delete',
};

export default function ReportScreen({ navigation, route }) {
  const { definition } = route.params;
  const { units } = usePrefs();
  const dialogs = useDialogs();
  const [today] = useState(() => dayAt(Date.now()));
  const savedId = useSavedReportId(definition).data;
  const summary = useReportSummary(definition);
  // The first page shows at once, however many rows follow it.
  const rows = useReportRows(definition, { skip: !summary.data });
  const report = useMemo(
    () =>
      summary.data && buildReport(definition, { summary: summary.data, rows: rows.data }, { units, today }),
    [definition, summary.data, rows.data, units, today],
  );

  async function confirmAndDelete() {
    if (!(await dialogs.confirm(DELETE_QUESTION))) return;
    await deleteReport(savedId);
    navigation.goBack();
  }

  const saving = savedId ? (
    <Notice tone="ok" text="Saved in Reports. It keeps up with changes to your records." announces />
  ) : (
    <PillButton icon="bookmark-outline" label="Save report" onPress={() => saveReport(definition)} />
  );
  return (
    <Page
      title="Report"
      onBack={() => navigation.goBack()}
      actions={savedId ? [{ icon: 'trash-outline', label: 'Delete report', onPress: confirmAndDelete }] : []}
      scrolls={false}
      footer={
        <ExportButtons
          formats={FORMATS}
          onExport={(format, task) => exportReport(format, definition, task)}
        />
      }
    >
      <Loaded query={rows.error ? rows : summary}>
        {() => <ReportPreview report={report}>{saving}</ReportPreview>}
      </Loaded>
    </Page>
  );
}
