import { useEffect, useRef } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';

/** A ref for a sheet's title, where the screen reader goes as the sheet opens. Back closes the sheet. */
export function useSheetFocus(onBack) {
  const title = useRef(null);
  useEffect(() => {
    // A sheet knows nothing of a keyboard that is up already, and would open behind it.
    Keyboard.dismiss();
    if (title.current) AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus');
  }, []);

  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return title;
}
