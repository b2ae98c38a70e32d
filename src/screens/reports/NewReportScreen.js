import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import ChoiceGroup from '../../components/controls/ChoiceGroup';
import PillButton from '../../components/controls/PillButton';
import SwitchRow from '../../components/controls/SwitchRow';
import FormField from '../../components/forms/FormField';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import Card from '../../components/layout/Card';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import { REPORT_SECTIONS } from '../../config/reports';
import { ownerChoices } from '../../logic/records/device';
import { coversRides, reportSchema, showsCoordinates } from '../../logic/reports/definition';
import { periodsEndingOn } from '../../logic/reports/periods';
import { useDevices } from '../../store/queries';
import { dayAt } from '../../utils/dates';
import PeriodFields from './PeriodFields';

const TITLE = 'New report';

function startingValues(devices, [period], asked = {}) {
  const activeId = devices.find(({ isActive }) => isActive)?.id ?? null;
  return {
    deviceId: asked.deviceId === undefined ? activeId : asked.deviceId,
    fromDay: asked.fromDay ?? period.fromDay,
    toDay: asked.toDay ?? period.toDay,
    sections: asked.sections ?? Object.keys(REPORT_SECTIONS),
    hasCoordinates: false,
    hasRideTables: false,
  };
}

function ReportForm({ devices, asked, onBack, onPreview }) {
  const [periods] = useState(() => periodsEndingOn(dayAt(Date.now())));
  const form = useCheckedForm(reportSchema, startingValues(devices, periods, asked));
  const { control, handleSubmit } = form;
  const sections = useWatch({ control, name: 'sections' });
  const preview = handleSubmit((values) =>
    onPreview({
      ...values,
      hasCoordinates: showsCoordinates(values),
      hasRideTables: coversRides(sections) && values.hasRideTables,
    }),
  );
  return (
    <Page
      title={TITLE}
      onBack={onBack}
      footer={<PillButton kind="gold" icon="eye-outline" label="Preview" onPress={preview} />}
    >
      <Card>
        <FormField
          as={ChoiceGroup}
          control={control}
          name="deviceId"
          label="Device"
          options={ownerChoices(devices)}
        />
      </Card>
      <Card>
        <PeriodFields form={form} periods={periods} />
      </Card>
      <Card>
        <FormField
          as={ChoiceGroup}
          control={control}
          name="sections"
          label="Sections"
          options={REPORT_SECTIONS}
          isMultiple
        />
        {coversRides(sections) && (
          <FormField
            as={SwitchRow}
            control={control}
            name="hasRideTables"
            title="Ride-by-ride tables"
            detail="Lists every ride after the PDF’s first page. A CSV always has them."
          />
        )}
        {sections.includes('observations') && (
          <FormField
            as={SwitchRow}
            control={control}
            name="hasCoordinates"
            title="Include coordinates"
            detail="Shows where each observation was noted"
          />
        )}
      </Card>
    </Page>
  );
}

/** `route.params` may give the `deviceId` (null for Unassigned), `fromDay`, `toDay` and `sections` to start from. */
export default function NewReportScreen({ navigation, route }) {
  const query = useDevices();
  const goBack = () => navigation.goBack();
  if (!query.data) {
    return (
      <Page title={TITLE} onBack={goBack}>
        <Loaded query={query}>{() => null}</Loaded>
      </Page>
    );
  }
  const preview = (definition) => navigation.navigate('Report', { definition });
  return <ReportForm devices={query.data} asked={route.params} onBack={goBack} onPreview={preview} />;
}
