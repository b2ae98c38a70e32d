import { useRef } from 'react';
import { TextInput } from 'react-native';

const CLEARANCE = 24;

/** Props for a ScrollView, which then keeps the focused field in view as the keyboard takes its room. */
export function useFieldInView() {
  const scroller = useRef(null);
  const content = useRef(null);
  const offsetY = useRef(0);

  function onLayout({ nativeEvent: { layout } }) {
    function reveal(x, top, width, height) {
      const y = Math.min(top, top + height + CLEARANCE - layout.height);
      if (y > offsetY.current) scroller.current.scrollTo({ y });
    }
    // A field that is somewhere else cannot be measured against this content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, reveal, () => {});
  }

  const onScroll = ({ nativeEvent }) => (offsetY.current = nativeEvent.contentOffset.y);
  return { ref: scroller, innerViewRef: content, onLayout, onScroll };
}
