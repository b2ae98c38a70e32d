import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { useLook } from '../../context/LookContext';
import { TOUCH } from '../../styles/tokens';

export default function SliderTrack({ label, valueText, value, min, max, step, onSlide, onRelease }) {
  const { colors } = useLook();
  const isHeld = useRef(false);

  function hold(next) {
    isHeld.current = true;
    onSlide(next);
  }

  function release(next) {
    isHeld.current = false;
    onRelease(next);
  }

  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      style={{ flex: 1, height: TOUCH.min }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      minimumTrackTintColor={colors.accentInk}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accentInk}
      onSlidingStart={hold}
      // A screen reader or a keyboard moves the thumb with no slide around it.
      onValueChange={(next) => (isHeld.current ? onSlide : onRelease)(next)}
      onSlidingComplete={release}
    />
  );
}
