import { View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { isCounted, toggleStretch } from '../../logic/corrections/edits';
import { stretchWords } from '../../logic/corrections/wording';
import ListRow from '../controls/ListRow';
import Card from '../layout/Card';
import AppText from '../text/AppText';
import Icon from '../text/Icon';

const MARKS = {
  true: { word: 'Counted', icon: 'checkbox', tone: 'accentInk' },
  mixed: { word: 'Partly', icon: 'remove-circle', tone: 'accentInk' },
  false: { word: 'Left out', icon: 'square-outline', tone: 'inkSoft' },
};

function Mark({ word, icon, tone }) {
  const { isCrowded } = useLook();
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: 10 }}>
      {!isCrowded && (
        <AppText variant="note" tone="inkSoft">
          {word}
        </AppText>
      )}
      <Icon name={icon} size={28} tone={tone} />
    </View>
  );
}

/** The rows are the same whatever is left out, so that no press moves the buttons under them. */
export default function StretchList({ recording, leftOut, units, onChange }) {
  return (
    <Card isDivided>
      {recording.stretches.map((stretch) => {
        const state = isCounted(leftOut, stretch);
        const { title, detail } = stretchWords(recording, stretch, units);
        return (
          <ListRow
            key={stretch.from}
            role="checkbox"
            aria-label={[title, detail].filter(Boolean).join(', ')}
            aria-checked={state}
            {...{ title, detail }}
            trailing={<Mark {...MARKS[state]} />}
            onPress={() => onChange(toggleStretch(leftOut, stretch))}
          />
        );
      })}
    </Card>
  );
}
