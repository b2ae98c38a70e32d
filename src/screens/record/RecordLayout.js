import { useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Scroller from '../../components/layout/Scroller';
import AppText from '../../components/text/AppText';
import { LargerText, useLook } from '../../context/LookContext';
import { LOW_BELOW_HEIGHT, PAGE_GUTTER, PAGE_MAX_WIDTH, RADII, TOUCH } from '../../styles/tokens';

const TOP_ROW_MARGIN = 12;
// A tablet is mounted further from the eye, and has the room.
const TABLET = { fromSide: 600, textScale: 1.4 };

/**
 * A panel over a map, or beside it in landscape. Short of room, the map shrinks, then the figures scroll.
 * On a phone lying flat the controls go under the map, which leaves the figures the whole height.
 */
export default function RecordLayout({ renderMap, top, toast, figures, controls }) {
  const { colors } = useLook();
  const safe = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const isLow = isWide && height < LOW_BELOW_HEIGHT;
  const isTablet = Math.min(width, height) >= TABLET.fromSide;
  const insets = useMemo(
    () => ({ top: safe.top + TOUCH.min + 2 * TOP_ROW_MARGIN, bottom: isWide ? 0 : RADII.sheet }),
    [safe.top, isWide],
  );
  const surface = { backgroundColor: colors.panel, borderColor: colors.hairline };
  const side = [styles.side, { paddingTop: safe.top, paddingRight: safe.right }];
  const controlRows = <View style={[styles.column, styles.controls]}>{controls}</View>;
  return (
    <View role="main" style={[styles.screen, isWide && styles.row, surface, { paddingBottom: safe.bottom }]}>
      <AppText role="heading" aria-level={1} style={styles.unseen}>
        Record
      </AppText>
      <View style={isWide ? styles.mapSide : styles.map}>
        {/* The row and the toast set the map's least height, so that they never cover a figure. */}
        <View style={[styles.map, { paddingTop: safe.top }]}>
          <View style={[StyleSheet.absoluteFill, { bottom: -insets.bottom }]}>{renderMap(insets)}</View>
          <View style={styles.overMap}>
            {top}
            {toast}
          </View>
        </View>
        {isLow && controlRows}
      </View>
      <View style={[isWide ? side : styles.sheet, surface]}>
        <Scroller
          style={isWide ? null : styles.hugging}
          contentContainerStyle={[styles.column, styles.figures]}
        >
          <LargerText minScale={isTablet ? TABLET.textScale : 0}>{figures}</LargerText>
        </Scroller>
        {!isLow && controlRows}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  row: { flexDirection: 'row' },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
  map: { flexGrow: 1 },
  overMap: { gap: 4, padding: TOP_ROW_MARGIN, paddingBottom: 8, pointerEvents: 'box-none' },
  mapSide: { flex: 1, minWidth: 320 },
  side: { flex: 1, maxWidth: 520, borderLeftWidth: 1 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  hugging: { flexGrow: 0 },
  column: { width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center', paddingHorizontal: PAGE_GUTTER },
  figures: { gap: 10, paddingTop: 16, paddingBottom: 4 },
  controls: { paddingTop: 10, paddingBottom: 16 },
});
