import { useRef, useState } from 'react';
import { Animated, Platform, Pressable } from 'react-native';
import { useDialogs } from '../../context/DialogContext';
import { useLook } from '../../context/LookContext';
import { TOUCH } from '../../styles/tokens';
import { useIsSecondTap } from './doubleTap';

const SpringingPressable = Animated.createAnimatedComponent(Pressable);

// A tremor can carry the finger well off a control before it lifts.
const PRESS_RETENTION = 40;

// A browser draws an outline only around the focus, but a phone would draw one with a width all the time.
const FOCUS_RING = { outlineOffset: 2, ...(Platform.OS === 'web' && { outlineWidth: 3 }) };

/**
 * The base of every control. A double tap acts once, unless the control `repeats`. An async `onPress`
 * runs once at a time, and its failure is shown to the rider.
 */
export default function Tappable({ onPress, repeats = false, role = 'button', style, ...props }) {
  const { colors, reducesMotion } = useLook();
  const dialogs = useDialogs();
  const [depth] = useState(() => new Animated.Value(0));
  const isBusy = useRef(false);
  const isSecondTap = useIsSecondTap(`${props['aria-label']} ${props['aria-checked']}`, repeats);

  const springTo = (toValue) =>
    Animated.spring(depth, { toValue, speed: 40, useNativeDriver: Platform.OS !== 'web' }).start();
  const between = (outputRange) => depth.interpolate({ inputRange: [0, 1], outputRange });

  async function press(event) {
    if ((isBusy.current && !repeats) || isSecondTap(event)) return;
    isBusy.current = true;
    try {
      await onPress();
    } catch (error) {
      dialogs.tellFailure(error);
    } finally {
      isBusy.current = false;
    }
  }

  // The browser's build presses only buttons with the space bar.
  function pressOnSpace(event) {
    if (role === 'button' || event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    press();
  }

  return (
    <SpringingPressable
      role={role}
      onPress={press}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      onKeyDown={pressOnSpace}
      pressRetentionOffset={PRESS_RETENTION}
      style={[
        { minHeight: TOUCH.min, minWidth: TOUCH.min, outlineColor: colors.focusRing, ...FOCUS_RING },
        style,
        { opacity: between([1, 0.75]), transform: [{ scale: between([1, reducesMotion ? 1 : 0.97]) }] },
      ]}
      {...props}
    />
  );
}
