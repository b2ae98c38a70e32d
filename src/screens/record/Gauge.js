import { TextScale } from '../../context/LookContext';
import BatteryGauge from '../battery/BatteryGauge';

// The gauge cannot be split between pages, so its text grows only as far as its width can carry.
const WIDTH_AT_USUAL_SIZE = 250;

export default function Gauge({ width, ...props }) {
  return (
    <TextScale max={Math.max(1, width / WIDTH_AT_USUAL_SIZE)}>
      <BatteryGauge {...props} />
    </TextScale>
  );
}
