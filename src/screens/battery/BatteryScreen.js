import { useMemo } from 'react';
import TrendCard from '../../components/battery/TrendCard';
import PillButton from '../../components/controls/PillButton';
import Card from '../../components/layout/Card';
import EmptyState from '../../components/layout/EmptyState';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import AppText from '../../components/text/AppText';
import FigureGrid from '../../components/text/FigureGrid';
import Notice from '../../components/text/Notice';
import { ageFigure, coverageOf, leftOutText, riddenFigure, usedFigure } from '../../logic/battery/life';
import { TRENDS_NOTE, trendsOf } from '../../logic/battery/trends';
import { rangeNote } from '../../logic/monitor/messages';
import { whatRangeLacks } from '../../logic/monitor/range';
import { batteryText } from '../../logic/records/device';
import { useBatteryLife, useEquipment, useRangeBasis } from '../../store/power';
import { usePrefs } from '../../store/prefs';
import { dayText } from '../../utils/dates';
import { useToday } from '../devices/useToday';

function LifeCard({ life: { device, fittedDay, months }, units, onAddReplacement }) {
  const today = useToday();
  const { unheard, partial } = coverageOf(months);
  const used = usedFigure(months);
  const figures = [
    { label: 'Age', ...ageFigure(fittedDay, today) },
    { label: 'Ridden', ...riddenFigure(months, units) },
    { label: 'Used', ...used, note: used.unit && unheard + partial > 0 ? 'At least' : null },
  ];
  return (
    <Card style={{ gap: 12 }}>
      <AppText variant="strong">
        {device.name}
        <AppText variant="note" tone="inkSoft">
          {`\n${batteryText(device)}${fittedDay ? ` · fitted ${dayText(fittedDay)}` : ''}`}
        </AppText>
      </AppText>
      <FigureGrid figures={figures} columns={3} minCellWidth={90} />
      {!fittedDay && (
        <>
          <AppText variant="note" tone="inkSoft">
            These cover every trip. Add the day the battery was fitted to see its age.
          </AppText>
          <PillButton icon="calendar-outline" label="Add the day it was fitted" onPress={onAddReplacement} />
        </>
      )}
    </Card>
  );
}

function BatteryDetail({ life, navigation }) {
  const { units } = usePrefs();
  const { months } = life;
  const deviceId = life.device.id;
  const trends = useMemo(() => trendsOf(months, units), [months, units]);
  const isUnlinked = useEquipment(deviceId).data?.link === null;
  const basis = useRangeBasis(deviceId).data;
  const link = {
    label: 'Link a monitor',
    onPress: () => navigation.navigate('ConnectedEquipment', { deviceId }),
  };
  const notes = [
    TRENDS_NOTE,
    leftOutText(months, units),
    basis && rangeNote(whatRangeLacks(basis), units),
  ].filter(Boolean);
  return (
    <>
      <LifeCard
        life={life}
        units={units}
        onAddReplacement={() => navigation.navigate('BatteryEvent', { deviceId, kind: 'replace' })}
      />
      {isUnlinked && (
        <Notice text="The charts come from a battery monitor, and none is linked." actions={[link]} />
      )}
      {trends.map((trend) => (
        <TrendCard key={trend.title} trend={trend} />
      ))}
      <AppText variant="note" tone="inkSoft">
        {notes.join('\n\n')}
      </AppText>
    </>
  );
}

export default function BatteryScreen({ navigation, route }) {
  const { deviceId } = route.params;
  const query = useBatteryLife(deviceId);
  const today = useToday();
  const life = query.data;

  function startReport() {
    const firstDay = life.months.length > 0 ? `${life.months[0].month}-01` : today;
    const fromDay = life.fittedDay ?? firstDay;
    navigation.navigate('NewReport', { deviceId, fromDay, toDay: today, sections: ['battery', 'service'] });
  }

  const footer = life && (
    <PillButton
      kind="gold"
      icon="document-text-outline"
      label="Report for a technician"
      onPress={startReport}
    />
  );
  return (
    <Page title="Battery" onBack={() => navigation.goBack()} footer={footer}>
      <Loaded query={query}>
        {() =>
          life ? (
            <BatteryDetail life={life} navigation={navigation} />
          ) : (
            <EmptyState icon="trash-outline" text="This device has been deleted." />
          )
        }
      </Loaded>
    </Page>
  );
}
