import { View } from 'react-native';
import AppText from '../../components/text/AppText';
import Badge from '../../components/text/Badge';
import { ageText } from '../../logic/monitor/messages';
import { useRecorderView } from '../../store/recorder';

const BADGES = {
  linked: { tone: 'info', label: 'Listening' },
  receiving: { tone: 'ok', icon: 'pulse', label: 'Live' },
  stale: { tone: 'warn', icon: 'time-outline', label: 'Stale' },
  unavailable: { tone: 'warn', label: 'Unavailable' },
};

export default function MonitorStatus({ monitor: { isStandIn, isDemo } }) {
  const { monitor, ageSec } = useRecorderView('monitor', 'ageSec');
  const notes = [monitor === 'stale' && ageText(ageSec), isStandIn && 'Stand-in', isDemo && 'Demo data'];
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 2 }}>
      <Badge {...BADGES[monitor]} />
      {notes.filter(Boolean).map((note) => (
        <AppText key={note} variant="note" tone="inkSoft">
          {note}
        </AppText>
      ))}
    </View>
  );
}
