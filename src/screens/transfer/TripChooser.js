import { useState } from 'react';
import ListRow from '../../components/controls/ListRow';
import EmptyState from '../../components/layout/EmptyState';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import PageList from '../../components/layout/PageList';
import AppText from '../../components/text/AppText';
import Icon from '../../components/text/Icon';
import { tripStartText, tripTitle } from '../../logic/records/trip';
import { exportTrips } from '../../services/transfer/exportTrips';
import { usePrefs } from '../../store/prefs';
import { useTripChoices } from '../../store/queries';
import { distanceFigure, figureText } from '../../utils/units';
import { countText } from '../../utils/words';
import ExportButtons from './ExportButtons';

const FORMATS = [
  { format: 'export', label: 'Export file', kind: 'gold' },
  { format: 'gpx', label: 'Export GPX' },
];

function CheckRow({ isChosen, ...row }) {
  const mark = (
    <Icon
      name={isChosen ? 'checkbox' : 'square-outline'}
      size={28}
      tone={isChosen ? 'accentInk' : 'inkSoft'}
    />
  );
  return <ListRow role="checkbox" aria-checked={isChosen} trailing={mark} {...row} />;
}

function TripChecklist({ trips, chosen, onChange }) {
  const { units } = usePrefs();
  const isAll = chosen.size === trips.length;

  function toggle(id) {
    const next = new Set(chosen);
    if (!next.delete(id)) next.add(id);
    onChange(next);
  }

  const rowOf = ({ item: trip }) => (
    <CheckRow
      title={tripTitle(trip)}
      detail={`${tripStartText(trip)} · ${figureText(distanceFigure(trip.distanceM, units))}`}
      isChosen={chosen.has(trip.id)}
      onPress={() => toggle(trip.id)}
    />
  );
  const chooseAll = () => onChange(new Set(isAll ? [] : trips.map(({ id }) => id)));
  return (
    <PageList
      data={trips}
      renderItem={rowOf}
      ListHeaderComponent={
        <CheckRow icon="albums-outline" title="All trips" isChosen={isAll} onPress={chooseAll} />
      }
    />
  );
}

export default function TripChooser({ onBack }) {
  const query = useTripChoices();
  const [chosen, setChosen] = useState(new Set());
  const footer = query.data?.length > 0 && (
    <>
      <AppText variant="note" tone="inkSoft" aria-live="polite">
        {countText(chosen.size, 'trip')} chosen
      </AppText>
      <ExportButtons
        formats={FORMATS}
        disabled={chosen.size === 0}
        onExport={(format, task) => exportTrips(format, [...chosen], task)}
      />
    </>
  );
  return (
    <Page title="Choose trips" onBack={onBack} scrolls={false} footer={footer}>
      <Loaded query={query}>
        {(trips) =>
          trips.length > 0 ? (
            <TripChecklist trips={trips} chosen={chosen} onChange={setChosen} />
          ) : (
            <EmptyState icon="map-outline" text="No trips yet — start one from Record" />
          )
        }
      </Loaded>
    </Page>
  );
}
