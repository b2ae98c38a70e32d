import { useEffect, useRef, useState } from 'react';
import { useLook } from '../../context/LookContext';
import { TOUCH } from '../../styles/tokens';

// The community slider takes no keyboard focus in a browser.
export default function SliderTrack({ label, valueText, value, min, max, step, onSlide, onRelease }) {
  const { colors, isDark } = useLook();
  const input = useRef(null);
  const [held, setHeld] = useState(null);

  // React's onChange fires all through a drag. The element's own event marks its end.
  useEffect(() => {
    const element = input.current;
    function release() {
      onRelease(element.valueAsNumber);
      setHeld(null);
    }
    element.addEventListener('change', release);
    return () => element.removeEventListener('change', release);
  }, [onRelease]);

  function slide(event) {
    if (event.nativeEvent.type !== 'input') return;
    setHeld(event.target.valueAsNumber);
    onSlide(event.target.valueAsNumber);
  }

  return (
    <input
      ref={input}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      min={min}
      max={max}
      step={step || 'any'}
      value={held ?? value}
      onChange={slide}
      style={{
        flex: 1,
        minWidth: 0,
        height: TOUCH.min,
        accentColor: colors.accentInk,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
