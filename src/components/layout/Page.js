import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../context/LookContext';
import { PAGE_GUTTER, PAGE_MAX_WIDTH } from '../../styles/tokens';
import Scroller from './Scroller';
import TitleBar from './TitleBar';
import Unhurried from './Unhurried';
import { useSize } from './useSize';

// Above the keyboard of a phone lying flat, a pinned footer would leave no room for the field.
const PINS_FROM_HEIGHT = 300;

const column = { width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center' };

/** The padding and width of a page's body, for a list that does its own scrolling. */
export const pageBody = { ...column, flexGrow: 1, gap: 20, padding: PAGE_GUTTER, paddingTop: 8 };

/** A screen: title bar, body and a pinned `footer`. Pass `scrolls={false}` for a list or a map. */
export default function Page({ title, onBack, actions, footer, scrolls = true, children }) {
  const { colors } = useLook();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  const [size, onLayout] = useSize();
  const isPinned = !scrolls || !size || size.height >= PINS_FROM_HEIGHT;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.canvas }]}>
      <View role="main" onLayout={onLayout} style={[styles.fill, insets]}>
        <TitleBar title={title} onBack={onBack} actions={actions} style={column} />
        {scrolls ? (
          <Scroller contentContainerStyle={pageBody}>
            <Unhurried>{children}</Unhurried>
            {isPinned ? null : footer}
          </Scroller>
        ) : (
          <View style={styles.fill}>
            <Unhurried>{children}</Unhurried>
          </View>
        )}
        {footer && isPinned ? (
          <View style={{ borderTopWidth: 1, borderColor: colors.hairline }}>
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: 12, paddingHorizontal: PAGE_GUTTER, paddingVertical: 12 },
});
