import Notice from '../../components/text/Notice';
import { useCoveredBatteryWarning, useShownMonitor } from '../../store/power';

/** For a screen that covers the gauge. It shows only while the charge is low. */
export default function LowChargeStrip() {
  const { isLinked } = useShownMonitor();
  const warning = useCoveredBatteryWarning();
  return isLinked && warning ? <Notice icon="battery-dead" {...warning} /> : null;
}
