import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAnnouncement } from '../../components/text/useAnnouncement';
import { currentSpot, startTrip } from '../../services/recorder/controls';
import { useRecorder, useRecorderView } from '../../store/recorder';
import CueToast from './CueToast';
import Dashboard from './Dashboard';
import LiveMap from './LiveMap';
import LocationSheet from './LocationSheet';
import ObservationSheet from './ObservationSheet';
import RecordLayout from './RecordLayout';
import ReopenedSheet from './ReopenedSheet';
import SaveSheet from './SaveSheet';
import TopRow from './TopRow';
import TripControls from './TripControls';
import { useCue } from './useCue';
import { usePreview } from './usePreview';

const OBSERVATION_ADDED = { icon: 'flag', text: 'Observation added', tone: 'success' };

export default function RecordScreen({ navigation }) {
  const trip = useRecorder((recorder) => recorder.trip);
  const { phase } = useRecorderView('phase');
  const isFocused = useIsFocused();
  const [cue, showCue] = useCue();
  const [trouble, setTrouble] = useState(null);
  const [spot, setSpot] = useState(null);
  usePreview();
  useAnnouncement(cue === OBSERVATION_ADDED && cue.text);

  const start = async () => setTrouble(await startTrip());
  const observe = async () => setSpot(await currentSpot());

  function endObservation() {
    setSpot(null);
    showCue(OBSERVATION_ADDED);
  }

  return (
    <>
      <RecordLayout
        renderMap={(insets) => <LiveMap insets={insets} />}
        top={<TopRow onMusic={() => navigation.navigate('Music')} />}
        toast={<CueToast cue={cue} />}
        figures={
          <Dashboard onEquipment={(deviceId) => navigation.navigate('ConnectedEquipment', { deviceId })} />
        }
        controls={<TripControls phase={phase} onStart={start} onObserve={observe} />}
      />
      {trouble && <LocationSheet trouble={trouble} onRetry={start} onClose={() => setTrouble(null)} />}
      {spot && <ObservationSheet spot={spot} onAdded={endObservation} onClose={() => setSpot(null)} />}
      <ReopenedSheet trip={trip} phase={phase} />
      {phase === 'stopped' && isFocused && !spot && (
        <SaveSheet trip={trip} onSaved={(tripId) => navigation.navigate('TripDetail', { tripId })} />
      )}
    </>
  );
}
