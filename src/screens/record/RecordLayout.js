import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSize } from '../../components/layout/useSize';
import AppText from '../../components/text/AppText';
import { MAP_SHARE } from '../../config/glance';
import { TextScale, useLook } from '../../context/LookContext';
import { PAGE_GUTTER, PAGE_MAX_WIDTH, RADII, TOUCH } from '../../styles/tokens';

const TOP_ROW_MARGIN = 12;
const FIGURES_MARGIN = 14;
// Under the top row: a message, and enough of the map to see the rider.
const MIN_MAP_HEIGHT = 96;
// A tablet is mounted further from the eye, and has the room.
const TABLET = { fromSide: 600, textScale: 1.4 };
// The figures are twice the size of other text to begin with.
const MAX_FIGURE_SCALE = 1.5;

/**
 * A panel over a map, or beside it in landscape. Nothing scrolls: `renderFigures` is told the `{ width, height }` that
 * the map and the controls leave. On a phone lying flat the controls go under the map, and the figures get the whole side.
 */
export default function RecordLayout({ renderMap, top, renderFigures, controls }) {
  const { colors, isLow } = useLook();
  const safe = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [screenSize, onScreenLayout] = useSize();
  const [panelSize, onPanelLayout] = useSize();
  const [controlsSize, onControlsLayout] = useSize();
  const isWide = width > height;
  const isTablet = Math.min(width, height) >= TABLET.fromSide;

  const coveredTop = safe.top + TOUCH.min + 2 * TOP_ROW_MARGIN;
  const coveredBottom = isWide ? 0 : RADII.sheet;
  const above = isWide ? safe.top : Math.max(MAP_SHARE * height, coveredTop + MIN_MAP_HEIGHT);
  const below = safe.bottom + (isLow ? FIGURES_MARGIN : (controlsSize?.height ?? 0));
  const room = {
    width: (panelSize?.width ?? width) - 2 * PAGE_GUTTER,
    height: (screenSize?.height ?? height) - above - FIGURES_MARGIN - below,
  };

  const surface = { backgroundColor: colors.panel, borderColor: colors.hairline };
  const side = [styles.side, { paddingTop: safe.top, paddingRight: safe.right }];
  const controlRows = (
    <View onLayout={onControlsLayout} style={[styles.column, styles.controls]}>
      {controls}
    </View>
  );
  return (
    <View
      role="main"
      onLayout={onScreenLayout}
      style={[styles.fill, isWide && styles.row, surface, { paddingBottom: safe.bottom }]}
    >
      <AppText role="heading" aria-level={1} style={styles.unseen}>
        Record
      </AppText>
      <View style={[styles.fill, isWide && styles.mapSide]}>
        <View style={[styles.fill, { paddingTop: safe.top }]}>
          <View style={[StyleSheet.absoluteFill, { bottom: -coveredBottom }]}>
            {renderMap({ coveredTop, coveredBottom })}
          </View>
          <View style={styles.topRow}>{top}</View>
        </View>
        {isLow && controlRows}
      </View>
      <View style={[isWide ? side : styles.sheet, surface]}>
        <View onLayout={onPanelLayout} style={[styles.column, styles.figures, isWide && styles.fill]}>
          <TextScale min={isTablet ? TABLET.textScale : 0} max={MAX_FIGURE_SCALE}>
            {renderFigures(room)}
          </TextScale>
        </View>
        {!isLow && controlRows}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
  topRow: { padding: TOP_ROW_MARGIN, pointerEvents: 'box-none' },
  mapSide: { minWidth: 320 },
  side: { flex: 1, maxWidth: 520, borderLeftWidth: 1 },
  sheet: {
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  column: { width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center', paddingHorizontal: PAGE_GUTTER },
  figures: { paddingTop: FIGURES_MARGIN },
  controls: { paddingTop: 12, paddingBottom: 14 },
});
