import { useIsFocused } from '@react-navigation/native';
import { useRecorder, useRecorderView } from '../../store/recorder';
import CueToast from './CueToast';
import Dashboard from './Dashboard';
import LiveMap from './LiveMap';
import RecordLayout from './RecordLayout';
import ReopenedSheet from './ReopenedSheet';
import SaveSheet from './SaveSheet';
import TopRow from './TopRow';
import TripControls from './TripControls';
import { useCue } from './useCue';
import { usePreview } from './usePreview';

export default function RecordScreen({ navigation }) {
  const trip = useRecorder((recorder) => recorder.trip);
  const { phase } = useRecorderView('phase');
  const isFocused = useIsFocused();
  const [cue, showCue] = useCue();
  usePreview();
  return (
    <>
      <RecordLayout
        renderMap={(insets) => <LiveMap insets={insets} />}
        top={<TopRow onMusic={() => navigation.navigate('Music')} />}
        toast={<CueToast cue={cue} />}
        figures={
          <Dashboard onEquipment={(deviceId) => navigation.navigate('ConnectedEquipment', { deviceId })} />
        }
        controls={<TripControls phase={phase} onCue={showCue} />}
      />
      <ReopenedSheet trip={trip} phase={phase} />
      {phase === 'stopped' && isFocused && (
        <SaveSheet trip={trip} onSaved={(tripId) => navigation.navigate('TripDetail', { tripId })} />
      )}
    </>
  );
}
