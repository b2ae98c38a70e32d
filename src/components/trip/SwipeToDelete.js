import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
// Its newer twin needs Reanimated, a native library that nothing else here uses.
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';
import AppText from '../text/AppText';
import Icon from '../text/Icon';

// Far enough that an unsteady tap is not taken for a swipe.
const SWIPE_STARTS_PX = 32;

/**
 * A swipe to the left calls `onDelete`, which asks first. The row slides back once that has its answer.
 * The child is told when a swipe is under way, because a browser ends one with a click on the row.
 */
export default function SwipeToDelete({ onDelete, children }) {
  const { colors } = useLook();
  const row = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  async function ask() {
    await onDelete();
    row.current?.close();
  }

  const sign = () => (
    <View aria-hidden style={[styles.sign, { backgroundColor: colors.dangerTint }]}>
      <Icon name="trash" tone="dangerInk" />
      <AppText variant="tab" tone="dangerInk">
        Delete
      </AppText>
    </View>
  );
  return (
    <Swipeable
      ref={row}
      renderRightActions={sign}
      dragOffsetFromLeftEdge={SWIPE_STARTS_PX}
      dragOffsetFromRightEdge={SWIPE_STARTS_PX}
      useNativeAnimations={Platform.OS !== 'web'}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={ask}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  sign: {
    width: 96,
    marginLeft: 8,
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
});
