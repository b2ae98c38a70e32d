import { useRecorderView } from '../../store/recorder';
import LinkStatus from '../equipment/LinkStatus';

export default function MonitorStatus({ monitor: { isStandIn, isDemo } }) {
  const notes = [isStandIn && 'Stand-in', isDemo && 'Demo data'];
  return <LinkStatus {...useRecorderView('monitor', 'ageSec')} notes={notes} />;
}
