import { View } from 'react-native';
import AppText from '../../components/text/AppText';
import Badge from '../../components/text/Badge';
import { ageText } from '../../logic/monitor/messages';

const BADGES = {
  linked: { tone: 'info', label: 'Listening' },
  receiving: { tone: 'ok', icon: 'pulse', label: 'Live' },
  stale: { tone: 'warn', icon: 'time-outline', label: 'Stale' },
  unavailable: { tone: 'warn', label: 'Unavailable' },
};

/** A link's badge, with the age of a stale reading and any other `notes` beside it. */
export default function LinkStatus({ monitor, ageSec, notes = [] }) {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 2 }}>
      <Badge {...BADGES[monitor]} />
      {[monitor === 'stale' && ageText(ageSec), ...notes].filter(Boolean).map((note) => (
        <AppText key={note} variant="note" tone="inkSoft">
          {note}
        </AppText>
      ))}
    </View>
  );
}
