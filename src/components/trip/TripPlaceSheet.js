import { View } from 'react-native';
import PillButton from '../controls/PillButton';
import Sheet from '../layout/Sheet';
import AppText from '../text/AppText';
import TripRoute from './TripRoute';

/** Shows one `place` of a trip on its map. As a sheet, it spares the rider a scroll up to the map and back. */
export default function TripPlaceSheet({ place, onClose, ...route }) {
  const { title, detail, text } = place;
  return (
    <Sheet title={title} onClose={onClose} footer={<PillButton label="Close" onPress={onClose} />}>
      <View style={{ gap: 2 }}>
        {text ? <AppText numberOfLines={3}>{text}</AppText> : null}
        {detail ? (
          <AppText variant="note" tone="inkSoft">
            {detail}
          </AppText>
        ) : null}
      </View>
      <TripRoute {...route} focus={place} />
    </Sheet>
  );
}
