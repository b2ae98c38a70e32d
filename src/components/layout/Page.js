import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../context/LookContext';
import { PAGE_GUTTER, PAGE_MAX_WIDTH } from '../../styles/tokens';
import Scroller from './Scroller';
import TitleBar from './TitleBar';

const column = { width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center' };

/** The padding and width of a page's body, for a list that does its own scrolling. */
export const pageBody = { ...column, flexGrow: 1, gap: 20, padding: PAGE_GUTTER, paddingTop: 8 };

/** A screen: title bar, body and a pinned `footer`. Pass `scrolls={false}` for a list or a map. */
export default function Page({ title, onBack, actions, footer, scrolls = true, children }) {
  const { colors } = useLook();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.canvas }]}>
      <View role="main" style={[styles.fill, insets]}>
        <TitleBar title={title} onBack={onBack} actions={actions} style={column} />
        {scrolls ? (
          <Scroller contentContainerStyle={pageBody}>{children}</Scroller>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: 12, paddingHorizontal: PAGE_GUTTER, paddingVertical: 12 },
});
