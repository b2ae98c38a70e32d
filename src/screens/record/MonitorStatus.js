import { useRecorder } from '../../store/recorder';
import LinkStatus from '../equipment/LinkStatus';

export default function MonitorStatus({ monitor: { isStandIn, isDemo } }) {
  const notes = [isStandIn && 'Stand-in', isDemo && 'Demo data'];
  const monitor = useRecorder(({ view }) => view.monitor);
  // A live reading's age is not shown, and changes twice a second.
  const ageSec = useRecorder(({ view }) => (view.monitor === 'stale' ? view.ageSec : null));
  return <LinkStatus monitor={monitor} ageSec={ageSec} notes={notes} />;
}
