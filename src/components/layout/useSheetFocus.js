import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

/** A ref for a sheet's title, where the screen reader goes as the sheet opens. */
export function useSheetFocus() {
  const title = useRef(null);
  useEffect(() => {
    // A sheet knows nothing of a keyboard that is up already, and would open behind it.
    Keyboard.dismiss();
    if (title.current) AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus');
  }, []);
  return title;
}
