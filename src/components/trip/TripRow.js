import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useLook } from '../../context/LookContext';
import { tripDeviceText, tripStartText, tripTitle } from '../../logic/records/trip';
import { distanceFigure, durationFigure, figureText } from '../../utils/units';
import SquareButton from '../controls/SquareButton';
import Tappable from '../controls/Tappable';
import Card from '../layout/Card';
import AppText from '../text/AppText';
import OutlineTile from './OutlineTile';
import SwipeToDelete from './SwipeToDelete';
import TripDevice from './TripDevice';

const TILE_FROM_PX = 360;

function TripRow({ trip, units, onOpen, onDelete }) {
  const { textScale } = useLook();
  const { width } = useWindowDimensions();
  const [title, start] = [tripTitle(trip), tripStartText(trip)];
  const distance = figureText(distanceFigure(trip.distanceM, units));
  const duration = trip.elapsedSec === null ? null : figureText(durationFigure(trip.elapsedSec));
  const spoken = [title, distance, duration, start, tripDeviceText(trip)].filter(Boolean).join(', ');
  return (
    <SwipeToDelete onDelete={() => onDelete(trip)}>
      {(isSwiping) => (
        <Card style={styles.card}>
          <Tappable
            aria-label={spoken}
            disabled={isSwiping}
            onPress={() => onOpen(trip)}
            style={styles.summary}
          >
            {width >= TILE_FROM_PX * textScale && <OutlineTile outline={trip.outline} />}
            <View style={styles.words}>
              <AppText variant="strong" numberOfLines={2}>
                {title}
              </AppText>
              <View style={styles.figures}>
                <AppText variant="action" tone="accentInk">
                  {distance}
                </AppText>
                {duration && <AppText variant="action">{duration}</AppText>}
              </View>
              <AppText variant="note" tone="inkSoft">
                {start}
              </AppText>
              <TripDevice trip={trip} />
            </View>
          </Tappable>
          <SquareButton
            icon="trash-outline"
            label={`Delete ${title}`}
            tone="inkSoft"
            disabled={isSwiping}
            onPress={() => onDelete(trip)}
            style={styles.quiet}
          />
        </Card>
      )}
    </SwipeToDelete>
  );
}

export default memo(TripRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 12, paddingRight: 6 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  quiet: { borderWidth: 0, backgroundColor: 'transparent' },
});
