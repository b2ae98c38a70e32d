import { useState } from 'react';
import { View } from 'react-native';
import { clamp, roundTo } from '../../utils/numbers';
import SliderTrack from './SliderTrack';
import SquareButton from './SquareButton';

/** A slider between two step buttons, `less` and `more`, each `{ label, icon }`. `onChange` comes on release. */
export default function StepSlider({
  value,
  min = 0,
  max,
  step = 0,
  buttonStep = step,
  less,
  more,
  onChange,
  ...track
}) {
  // A value that moves by itself, such as a song's position, must not pull the thumb from the finger.
  const [heldAt, setHeldAt] = useState(null);
  const change = (next) => onChange(clamp(roundTo(next, 6), min, max));
  async function release(next) {
    try {
      await change(next);
    } finally {
      setHeldAt(null);
    }
  }
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: 8 }}>
      <SquareButton icon="remove" {...less} onPress={() => change(value - buttonStep)} repeats />
      <SliderTrack
        {...track}
        {...{ min, max, step }}
        value={heldAt ?? value}
        onSlide={() => setHeldAt((held) => held ?? value)}
        onRelease={release}
      />
      <SquareButton icon="add" {...more} onPress={() => change(value + buttonStep)} repeats />
    </View>
  );
}
