import Card from '../../components/layout/Card';
import { useShownMonitor } from '../../store/power';
import { usePrefs } from '../../store/prefs';
import BatteryNotice from './BatteryNotice';
import PowerFigures from './PowerFigures';
import { ElapsedRow, LargeFigures, MotionFigures } from './RideFigures';
import TripNotice from './TripNotice';
import { useRestWhenCovered } from './useRestWhenCovered';

const TIGHT = { paddingHorizontal: 14, paddingVertical: 12 };

// Each part reads its own figures, so that a monitor frame redraws only the power figures.
export default function Dashboard({ onEquipment }) {
  const isLarge = usePrefs().layout === 'largeNumerals';
  const monitor = useShownMonitor();
  useRestWhenCovered();
  return (
    <>
      <TripNotice />
      {monitor.isLinked && (
        <BatteryNotice monitor={monitor} onEquipment={() => onEquipment(monitor.deviceId)} />
      )}
      {isLarge ? <LargeFigures /> : <ElapsedRow />}
      {(!isLarge || monitor.isLinked) && (
        <Card isDivided style={TIGHT}>
          {!isLarge && <MotionFigures />}
          {monitor.isLinked && <PowerFigures monitor={monitor} isLarge={isLarge} />}
        </Card>
      )}
    </>
  );
}
