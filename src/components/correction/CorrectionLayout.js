import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { PAGE_GUTTER } from '../../styles/tokens';
import Page, { pageBody } from '../layout/Page';
import Scroller from '../layout/Scroller';

const PINS_MAP_FROM_HEIGHT = 660;
const MAP_SHARE_OF_WINDOW = 0.26;
const MIN_MAP_HEIGHT = 170;

/** Where there is room the `map` stays in sight, above or beside the buttons that change it. */
export default function CorrectionLayout({ map, footer, children, ...page }) {
  const { textScale, isLow } = useLook();
  const { height } = useWindowDimensions();
  const isPinned = height >= PINS_MAP_FROM_HEIGHT * textScale;
  const mapAbove = map && !isLow && (
    <View style={{ height: Math.max(MIN_MAP_HEIGHT, MAP_SHARE_OF_WINDOW * height) }}>{map}</View>
  );
  return (
    <Page {...page} footer={isLow ? null : footer} scrolls={false}>
      {isPinned && mapAbove && <View style={[pageBody, styles.pinned]}>{mapAbove}</View>}
      <View style={styles.columns}>
        <Scroller style={{ flex: 4 }} contentContainerStyle={pageBody}>
          {!isPinned && mapAbove}
          {children}
        </Scroller>
        {isLow && (
          <View style={styles.beside}>
            {map}
            {footer}
          </View>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  pinned: { flexGrow: 0, paddingBottom: PAGE_GUTTER / 2 },
  columns: { flex: 1, flexDirection: 'row' },
  beside: { flex: 3, justifyContent: 'flex-end', gap: 8, paddingVertical: 8, paddingRight: PAGE_GUTTER },
});
