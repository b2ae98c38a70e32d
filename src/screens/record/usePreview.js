import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { startPreview } from '../../services/recorder/preview';
import { useRecorderView } from '../../store/recorder';

/** Runs GPS before a trip, but only while Record is being looked at. */
export function usePreview() {
  const { phase, isScreenOn } = useRecorderView('phase', 'isScreenOn');
  const isWanted = useIsFocused() && isScreenOn && phase === 'idle';
  useEffect(() => (isWanted ? startPreview() : undefined), [isWanted]);
}
