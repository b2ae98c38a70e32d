import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextScale, useLook } from '../../context/LookContext';
import { outOfReach, useIsCovered } from '../../context/SheetStack';
import { PAGE_GUTTER, PAGE_MAX_WIDTH, RADII, TOUCH } from '../../styles/tokens';
import AppText from '../text/AppText';
import { RaiseFooter } from './FinalButtons';
import Scroller from './Scroller';
import { useSheetFocus } from './useSheetFocus';
import { useSize } from './useSize';

const MAX_WIDTH = 520;
const MARGIN = 12;
// The buttons stay in sight, but never crowd out a field above the keyboard.
const FOOTER_SHARE = 0.5;
const FLOATS_FROM = { width: 700, height: 600 };
const RIDING_TEXT = { heightAtUsualSize: 520, leastScale: 1.15 };

function SheetBody({ title, onClose, footer, children }) {
  const { colors, isLow } = useLook();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [room, onLayout] = useSize();
  const [size, onSheetLayout] = useSize();
  const [raisedBy, raise] = useState(0);
  const isCovered = useIsCovered();
  const titleRef = useSheetFocus(isCovered ? null : onClose);
  const floats = width >= FLOATS_FROM.width && height >= FLOATS_FROM.height;
  const marginTop = insets.top + MARGIN;
  // A floating sheet is centred, so it rises by half of its margin.
  const marginBottom = floats ? insets.bottom + MARGIN + 2 * raisedBy : 0;
  const surface = { backgroundColor: colors.panel, borderColor: colors.hairline, marginTop, marginBottom };
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const isFull = size && room && marginTop + size.height + marginBottom >= room.height - 1;
  const paddingBottom = (isLow ? MARGIN : PAGE_GUTTER) + (floats ? 0 : insets.bottom + raisedBy);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      {...outOfReach(isCovered)}
    >
      <View onLayout={onLayout} style={[{ flex: 1, justifyContent: floats ? 'center' : 'flex-end' }, sides]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onLayout={onSheetLayout}
          style={[styles.sheet, !floats && styles.docked, isLow && styles.lowSheet, surface]}
        >
          <Scroller
            contentContainerStyle={[styles.body, isLow && styles.lowBody, !footer && { paddingBottom }]}
          >
            <AppText
              ref={titleRef}
              role="heading"
              aria-level={1}
              variant={isLow ? 'longTitle' : 'title'}
              room={size && size.width - 2 * PAGE_GUTTER}
            >
              {title}
            </AppText>
            {children}
          </Scroller>
          {footer ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={[
                styles.pinned,
                { borderColor: isFull ? colors.hairline : colors.panel },
                { maxHeight: FOOTER_SHARE * (room?.height ?? height) + raisedBy },
              ]}
              contentContainerStyle={[styles.footer, { paddingBottom }]}
            >
              <RaiseFooter value={raise}>{footer}</RaiseFooter>
            </ScrollView>
          ) : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/**
 * Open while it is mounted. A stray touch outside does not close it; Back and Escape call `onClose`.
 * In one that `isForRiding`, large text gives way before the choices would need a drag to reach.
 */
export default function Sheet({ isForRiding = false, ...props }) {
  const { height } = useWindowDimensions();
  const maxScale = isForRiding
    ? Math.max(RIDING_TEXT.leastScale, height / RIDING_TEXT.heightAtUsualSize)
    : Infinity;
  // Not Paper's Modal, which is one live region to TalkBack, and has a dead Close button for VoiceOver.
  return (
    <Portal>
      <TextScale max={maxScale}>
        <SheetBody {...props} />
      </TextScale>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.sheet,
  },
  docked: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  body: { gap: 16, padding: PAGE_GUTTER, paddingTop: 24, paddingBottom: 8 },
  lowSheet: { maxWidth: PAGE_MAX_WIDTH },
  lowBody: { gap: 10, paddingTop: 14 },
  pinned: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1 },
  footer: { gap: TOUCH.mainGap, paddingTop: 12, paddingHorizontal: PAGE_GUTTER },
});
