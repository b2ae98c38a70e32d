import { useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Scroller from '../../components/layout/Scroller';
import AppText from '../../components/text/AppText';
import { useLook } from '../../context/LookContext';
import { PAGE_GUTTER, PAGE_MAX_WIDTH, RADII, TOUCH } from '../../styles/tokens';

const TOP_ROW_MARGIN = 12;
const SIDE_PANEL = { minWidth: 290, maxWidth: 420 };

/** A panel over a map, or beside it in landscape. Short of room, the map shrinks, then the figures scroll. */
export default function RecordLayout({ renderMap, top, toast, figures, controls }) {
  const { colors } = useLook();
  const safe = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const topRowBottom = safe.top + TOUCH.min + 2 * TOP_ROW_MARGIN;
  const overlap = isWide ? 0 : RADII.sheet;
  const insets = useMemo(
    () => ({ top: topRowBottom, bottom: overlap + safe.bottom }),
    [topRowBottom, overlap, safe.bottom],
  );
  const panel = isWide
    ? {
        ...SIDE_PANEL,
        flex: 1,
        borderLeftWidth: 1,
        paddingTop: safe.top,
        paddingRight: safe.right,
        paddingBottom: safe.bottom,
      }
    : styles.sheet;
  return (
    <View
      role="main"
      style={{ flex: 1, flexDirection: isWide ? 'row' : 'column', backgroundColor: colors.mapBlank }}
    >
      <AppText role="heading" aria-level={1} style={styles.unseen}>
        Record
      </AppText>
      <View style={{ flex: 1, minHeight: topRowBottom + overlap, marginBottom: -overlap }}>
        {renderMap(insets)}
        <View style={[styles.overMap, { top: safe.top + TOP_ROW_MARGIN }]}>
          {top}
          {toast}
        </View>
      </View>
      <View style={[panel, { backgroundColor: colors.panel, borderColor: colors.hairline }]}>
        <Scroller
          style={isWide ? null : styles.hugging}
          contentContainerStyle={[styles.column, styles.figures]}
        >
          {figures}
        </Scroller>
        <View style={[styles.column, styles.controls]}>{controls}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
  overMap: { position: 'absolute', left: 12, right: 12, gap: 8, pointerEvents: 'box-none' },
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
  figures: { gap: 10, paddingTop: 16 },
  controls: { paddingTop: 14, paddingBottom: 16 },
});
