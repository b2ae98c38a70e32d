import { useMemo } from 'react';
import { steepStretches } from '../../logic/places/steepStretches';
import { steepStretchText } from '../../logic/places/wording';
import { distanceFigure, figureText } from '../../utils/units';
import ListRow from '../controls/ListRow';
import TripListSection from './TripListSection';

function iconOf(gradePct) {
  if (gradePct === null) return 'analytics-outline';
  return gradePct < 0 ? 'trending-down' : 'trending-up';
}

export default function TripSteepStretches({ trip, units, onShow }) {
  const stretches = useMemo(() => steepStretches(trip), [trip]);

  function rowOf(stretch) {
    const { id, gradePct, fromM, positions } = stretch;
    const words = {
      title: steepStretchText(stretch, units),
      detail: `${figureText(distanceFigure(fromM, units))} from the start`,
    };
    return (
      <ListRow
        key={id}
        icon={iconOf(gradePct)}
        {...words}
        aria-label={`Show on the map: ${words.title}, ${words.detail}`}
        onPress={() => onShow({ title: 'Steep stretch', text: words.title, detail: words.detail, positions })}
      />
    );
  }

  return (
    <TripListSection title="Steep stretches" items={stretches}>
      {rowOf}
    </TripListSection>
  );
}
