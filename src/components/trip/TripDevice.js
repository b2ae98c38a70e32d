import { View } from 'react-native';
import { tripDeviceText } from '../../logic/records/trip';
import AppText from '../text/AppText';
import Badge from '../text/Badge';

/** Whose trip it is: a device's name, Unassigned, or the label of a demo ride. */
export default function TripDevice({ trip }) {
  const text = tripDeviceText(trip);
  return (
    <View style={{ flexShrink: 1 }}>
      {trip.isDemo ? (
        <Badge label={text} tone="info" />
      ) : (
        <AppText variant="note" tone="inkSoft">
          {text}
        </AppText>
      )}
    </View>
  );
}
