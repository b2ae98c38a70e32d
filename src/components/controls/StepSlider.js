import { useState } from 'react';
import { View } from 'react-native';
import { clamp, roundTo } from '../../utils/numbers';
import SliderTrack from './SliderTrack';
import SquareButton from './SquareButton';

/**
 * A slider between two step buttons, `less` and `more`, each `{ label, icon }`. `onChange` comes on release.
 * `onSlide` tells the value under the finger, and null once it has let go.
 */
export default function StepSlider({
  value,
  min = 0,
  max,
  step = 0,
  buttonStep = step,
  less,
  more,
  onChange,
  onSlide,
  ...track
}) {
  // A value that moves by itself, such as a song's position, must not pull the thumb from the finger.
  const [heldAt, setHeldAt] = useState(null);
  const change = (next) => onChange(clamp(roundTo(next, 6), min, max));
  function slide(next) {
    setHeldAt((held) => held ?? value);
    onSlide?.(next);
  }
  async function release(next) {
    try {
      await change(next);
    } finally {
      setHeldAt(null);
      onSlide?.(null);
    }
  }
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: 8 }}>
      <SquareButton icon="remove" {...less} onPress={() => change(value - buttonStep)} repeats />
      <SliderTrack
        {...track}
        {...{ min, max, step }}
        value={heldAt ?? value}
        onSlide={slide}
        onRelease={release}
      />
      <SquareButton icon="add" {...more} onPress={() => change(value + buttonStep)} repeats />
    </View>
  );
}
