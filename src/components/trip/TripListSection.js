import { useState } from 'react';
import PillButton from '../controls/PillButton';
import Card from '../layout/Card';
import Section from '../layout/Section';

// A day in the hills has dozens of slopes, and an imported route can have thousands of waypoints.
const FIRST_SHOWN = 8;
const MORE_SHOWN = 25;

/** A list in Trip detail, whose child gives an item's row. An empty one is not shown. */
export default function TripListSection({ title, items, children }) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Card isDivided>
        {items.slice(0, shown).map(children)}
        {items.length > shown && (
          <PillButton label={`More ${title.toLowerCase()}`} onPress={() => setShown(shown + MORE_SHOWN)} />
        )}
      </Card>
    </Section>
  );
}
