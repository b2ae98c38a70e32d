import Notice from '../../components/text/Notice';
import { MONITOR_MESSAGES } from '../../logic/monitor/messages';
import { useOpenSettings } from '../useOpenSettings';

/** One of MONITOR_MESSAGES, with its remedy. */
export default function MonitorNotice({ name, onNewKey }) {
  const { title, text, remedy } = MONITOR_MESSAGES[name];
  const openSettings = useOpenSettings();
  const remedies = {
    settings: { label: 'Open settings', icon: 'settings-outline', onPress: openSettings },
    equipment: onNewKey && {
      label: 'Enter the key again',
      icon: 'key-outline',
      kind: 'gold',
      onPress: onNewKey,
    },
  };
  const actions = remedies[remedy] ? [remedies[remedy]] : [];
  return <Notice announces tone="warn" title={title} text={text} actions={actions} />;
}
