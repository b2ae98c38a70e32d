import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// Long enough that a message which changes with each key is said once, after the typing.
const SETTLED_AFTER_MS = 500;

/** Has a phone's screen reader say `text`, unless it is empty. A browser's reads role="alert" by itself. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (!text || Platform.OS === 'web') return;
    const say = () => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    const timer = setTimeout(say, SETTLED_AFTER_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
