import { Linking } from 'react-native';
import Notice from '../../components/text/Notice';
import { MONITOR_MESSAGES } from '../../logic/monitor/messages';

const OPEN_SETTINGS = {
  label: 'Open settings',
  icon: 'settings-outline',
  onPress: () => Linking.openSettings(),
};

/** One of MONITOR_MESSAGES, with its remedy. */
export default function MonitorNotice({ name, onNewKey }) {
  const { title, text, remedy } = MONITOR_MESSAGES[name];
  const remedies = {
    settings: OPEN_SETTINGS,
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
