import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A ref for a sheet's title, where the screen reader goes as the sheet opens. */
export function useSheetFocus() {
  const title = useRef(null);
  useEffect(() => {
    if (title.current) AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus');
  }, []);
  return title;
}
