import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { now } from '../../services/clock';
import { startTrip } from '../../services/recorder/controls';
import { startPreview } from '../../services/recorder/preview';
import { useRecorder, useRecorderView } from '../../store/recorder';
import { setRecordInFront } from '../../store/store';
import BeforeStart from './BeforeStart';
import EditObservationSheet from './EditObservationSheet';
import FaultBoundary from './FaultBoundary';
import LocationSheet from './LocationSheet';
import MapWithMessage from './MapWithMessage';
import ObservationSheet from './ObservationSheet';
import RecordLayout from './RecordLayout';
import ReopenedSheet from './ReopenedSheet';
import RideFigures from './RideFigures';
import SaveSheet from './SaveSheet';
import TopRow from './TopRow';
import TripControls from './TripControls';

export default function RecordScreen({ navigation }) {
  const trip = useRecorder((recorder) => recorder.trip);
  const { phase, isScreenOn } = useRecorderView('phase', 'isScreenOn');
  const isFocused = useIsFocused();
  const [trouble, setTrouble] = useState(null);
  // Which observation sheet is open: `{ addingAtT }` or `{ isEditing }`.
  const [noting, setNoting] = useState(null);
  const [addedId, setAddedId] = useState(null);

  // Behind another screen Record rests, and it is brought up to date before it shows.
  useLayoutEffect(() => setRecordInFront(isFocused), [isFocused]);

  const wantsPreview = isFocused && isScreenOn && phase === 'idle';
  useEffect(() => (wantsPreview ? startPreview() : undefined), [wantsPreview]);

  const start = async () => setTrouble(await startTrip());
  const editObservation = () => setNoting({ isEditing: true });
  const endNoting = () => setNoting(null);
  const Figures = phase === 'idle' ? BeforeStart : RideFigures;

  return (
    <>
      <RecordLayout
        renderMap={(covered) => (
          <FaultBoundary part="map" style={{ padding: 12, paddingTop: covered.coveredTop }}>
            <MapWithMessage {...covered} addedId={addedId} onEditObservation={editObservation} />
          </FaultBoundary>
        )}
        top={<TopRow />}
        renderFigures={(room) => (
          <FaultBoundary key={trip?.id} part="figures">
            <Figures room={room} />
          </FaultBoundary>
        )}
        controls={
          <TripControls phase={phase} onStart={start} onObserve={() => setNoting({ addingAtT: now() })} />
        }
      />
      {trouble && <LocationSheet trouble={trouble} onRetry={start} onClose={() => setTrouble(null)} />}
      {noting?.addingAtT && (
        <ObservationSheet
          t={noting.addingAtT}
          onAdded={setAddedId}
          onEditLast={editObservation}
          onClose={endNoting}
        />
      )}
      {noting?.isEditing && <EditObservationSheet onClose={endNoting} />}
      <ReopenedSheet trip={trip} phase={phase} />
      {phase === 'stopped' && isFocused && !noting && (
        <SaveSheet trip={trip} onSaved={(tripId) => navigation.navigate('TripDetail', { tripId })} />
      )}
    </>
  );
}
