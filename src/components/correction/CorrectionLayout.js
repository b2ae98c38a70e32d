import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { PAGE_GUTTER } from '../../styles/tokens';
import Page, { pageBody } from '../layout/Page';
import Scroller from '../layout/Scroller';

const PINS_MAP_FROM_HEIGHT = 660;
const MAP_SHARE_OF_WINDOW = 0.26;
const MIN_MAP_HEIGHT = 170;

/** Where there is room the `map` stays in sight, above the buttons that change it. */
export default function CorrectionLayout({ map, children, ...page }) {
  const { textScale } = useLook();
  const { height } = useWindowDimensions();
  const isPinned = height >= PINS_MAP_FROM_HEIGHT * textScale;
  const sizedMap = map && (
    <View style={{ height: Math.max(MIN_MAP_HEIGHT, MAP_SHARE_OF_WINDOW * height) }}>{map}</View>
  );
  return (
    <Page {...page} scrolls={false}>
      {isPinned && map && <View style={[pageBody, styles.pinned]}>{sizedMap}</View>}
      <Scroller contentContainerStyle={pageBody}>
        {!isPinned && sizedMap}
        {children}
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({
  pinned: { flexGrow: 0, paddingBottom: PAGE_GUTTER / 2 },
});
