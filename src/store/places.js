import { useEffect, useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';
import { REDRAW_EVERY_MS } from '../config/activity';
import { getActivity, getActivityLines, getActivityPlaces } from '../services/places/activity';
import { onMemoryChange } from '../services/places/learning';
import { getNearbyPlaces, onNearbyChange } from '../services/places/nearby';
import { defineQuery, reloadQueries } from './queries';

export const useNearbyPlaces = () => useSyncExternalStore(onNearbyChange, getNearbyPlaces);

export const useActivityPlaces = defineQuery('activityPlaces', getActivityPlaces);

const useTotals = defineQuery('activity', getActivity);
const useLines = defineQuery('activityLines', getActivityLines);

// Learning reloads no screen by itself, so what was loaded on an earlier visit may be out of date.
export const AFRESH = { refetchOnMountOrArgChange: true };

export function useActivity(filter) {
  const dispatch = useDispatch();
  useEffect(() => {
    let drawnT = Date.now();
    return onMemoryChange(({ isDone }) => {
      if (!isDone && Date.now() - drawnT < REDRAW_EVERY_MS) return;
      drawnT = Date.now();
      dispatch(reloadQueries());
    });
  }, [dispatch]);
  return useTotals(filter, AFRESH);
}

/** The most ridden ways at once, and then all of them. */
export function useActivityLines(scope) {
  const first = useLines(scope, AFRESH);
  const hasMore = first.currentData?.hasMore;
  const whole = useLines({ ...scope, isWhole: true }, { ...AFRESH, skip: !hasMore });
  const lines = (hasMore && whole.currentData?.lines) || first.currentData?.lines;
  return { ...first, error: first.error ?? whole.error, lines };
}
