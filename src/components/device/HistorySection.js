import { useState } from 'react';
import ListRow from '../controls/ListRow';
import PillButton from '../controls/PillButton';
import SquareButton from '../controls/SquareButton';
import Card from '../layout/Card';
import Loaded from '../layout/Loaded';
import Section from '../layout/Section';
import AppText from '../text/AppText';

// A rider who notes every charge has thousands of entries.
const FIRST_SHOWN = 5;
const MORE_SHOWN = 25;

/** A device's history. `rowOf` gives an entry's `{ icon, title, detail }`, and `onEdit(null)` adds one. */
export default function HistorySection({ title, query, rowOf, addLabel, emptyText, onEdit }) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  const entryRow = (entry) => (
    <ListRow key={entry.id} {...rowOf(entry)} onPress={() => onEdit(entry)}>
      {entry.note ? (
        <AppText variant="note" numberOfLines={3}>
          {entry.note}
        </AppText>
      ) : null}
    </ListRow>
  );
  return (
    <Section title={title} action={<SquareButton icon="add" label={addLabel} onPress={() => onEdit(null)} />}>
      <Loaded query={query}>
        {(entries) => (
          <Card isDivided={entries.length > 0}>
            {entries.length === 0 && (
              <AppText variant="note" tone="inkSoft">
                {emptyText}
              </AppText>
            )}
            {entries.slice(0, shown).map(entryRow)}
            {entries.length > shown && (
              <PillButton
                label={`Older ${title.toLowerCase()}`}
                onPress={() => setShown(shown + MORE_SHOWN)}
              />
            )}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
