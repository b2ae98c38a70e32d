import { createContext, useContext, useRef, useState } from 'react';
import { View } from 'react-native';
import { fingerSpot } from '../controls/doubleTap';

const CLEARANCE = 16;

/** A sheet provides a function that raises its buttons by so many points. */
export const RaiseFooter = createContext(null);

/** Goes around the buttons of a sheet's footer that cannot be undone, which then never open under the finger. */
export default function FinalButtons({ style, children }) {
  const raise = useContext(RaiseFooter);
  const view = useRef(null);
  const [finger] = useState(fingerSpot);
  const isPlaced = useRef(false);

  function raiseIfUnderFinger(x, y, width, height, left, top) {
    const covers = (spot, from, size) => spot > from - CLEARANCE && spot < from + size + CLEARANCE;
    if (covers(finger.x, left, width) && covers(finger.y, top, height))
      raise(top + height + CLEARANCE - finger.y);
  }

  function onLayout() {
    if (finger && !isPlaced.current) view.current?.measure(raiseIfUnderFinger);
    isPlaced.current = true;
  }

  return (
    <View ref={view} onLayout={onLayout} style={style}>
      {children}
    </View>
  );
}
