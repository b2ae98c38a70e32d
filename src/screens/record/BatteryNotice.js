import Notice from '../../components/text/Notice';
import { SCREEN_OFF_NOTE } from '../../logic/monitor/messages';
import { changePrefs } from '../../services/prefs';
import { usePrefs } from '../../store/prefs';
import { useRecorderView } from '../../store/recorder';
import MonitorNotice from '../equipment/MonitorNotice';

const SCREEN_OFF_ACTIONS = [
  { label: 'Keep screen on', onPress: () => changePrefs({ hasSeenScreenOffNote: true, keepScreenOn: true }) },
  { label: 'Got it', onPress: () => changePrefs({ hasSeenScreenOffNote: true }) },
];

export default function BatteryNotice({ monitor, onEquipment }) {
  const { hasSeenScreenOffNote, keepScreenOn } = usePrefs();
  const { problem } = useRecorderView('problem');
  const trouble = monitor.trouble ?? problem;
  if (trouble) return <MonitorNotice name={trouble} onNewKey={onEquipment} />;
  if (monitor.isDemo || hasSeenScreenOffNote || keepScreenOn) return null;
  return <Notice icon="sunny-outline" text={SCREEN_OFF_NOTE} actions={SCREEN_OFF_ACTIONS} />;
}
