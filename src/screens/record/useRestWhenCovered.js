import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { setRecordInFront } from '../../store/store';

/** Keeps Record's figures and map still behind another screen, and brings them up to date before they show. */
export function useRestWhenCovered() {
  const isFocused = useIsFocused();
  useLayoutEffect(() => setRecordInFront(isFocused), [isFocused]);
}
