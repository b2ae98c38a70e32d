import { useState } from 'react';
import { PLACES_PER_PAGE } from '../../config/activity';
import { placeDetail, placeTitle } from '../../logic/places/wording';
import ListRow from '../controls/ListRow';
import PillButton from '../controls/PillButton';
import Card from '../layout/Card';
import Section from '../layout/Section';

const STATUS_ICONS = { silenced: 'volume-mute-outline', gone: 'eye-off-outline' };

/** The places on a map as buttons, since a mark is a small thing to aim at. */
export default function PlaceList({ title, places, units, onPress }) {
  const [count, setCount] = useState(PLACES_PER_PAGE);
  return (
    <Section title={title}>
      <Card isDivided>
        {places.slice(0, count).map((place) => (
          <ListRow
            key={place.id}
            icon={STATUS_ICONS[place.status] ?? (place.line ? 'trending-up' : 'flag-outline')}
            title={placeTitle(place, units)}
            detail={placeDetail(place)}
            onPress={() => onPress(place)}
          />
        ))}
      </Card>
      {count < places.length && <PillButton label="Show more" onPress={() => setCount(2 * count)} />}
    </Section>
  );
}
