import Slider from '@react-native-community/slider';
import { useLook } from '../../context/LookContext';
import { TOUCH } from '../../styles/tokens';

export default function SliderTrack({ label, valueText, value, min, max, step, onSlide, onRelease }) {
  const { colors } = useLook();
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
      onSlidingStart={onSlide}
      onSlidingComplete={onRelease}
    />
  );
}
