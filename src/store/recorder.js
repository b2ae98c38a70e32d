import { createSelector, createSlice, lruMemoize } from '@reduxjs/toolkit';
import { useSyncExternalStore } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { createRecorder } from '../logic/recorder/state';
import { viewRecorder } from '../logic/recorder/view';
import { runsOf } from '../logic/sketch/route';
import { unsettledPoints } from '../logic/track/track';
import { getLocationTrouble, onLocationTroubleChange } from '../services/recorder/sources';

const pinsOf = lruMemoize((observations) => observations?.filter(({ lat }) => lat !== null) ?? null);

// SQLite holds the recording. This is what Record draws of it.
export function mirrorOf({ state, writeError }, t) {
  const { trip, sketch, pointsSinceSketch, observations, draft, gps, track } = state;
  return {
    view: viewRecorder(state, t),
    writeError,
    trip,
    sketch,
    pointsSinceSketch,
    unsettled: track && unsettledPoints(track),
    pins: pinsOf(observations),
    lastObservation: observations?.at(-1) ?? null,
    draft,
    position: gps.position,
    headingDeg: gps.headingDeg,
  };
}

export const recorderSlice = createSlice({
  name: 'recorder',
  initialState: mirrorOf({ state: createRecorder(), writeError: null }, 0),
  reducers: { changed: (_, { payload }) => payload },
});

export const useRecorder = (select) => useSelector((state) => select(state.recorder));

/** Some fields of the recorder's view. The caller is drawn again only when one of those changes. */
export const useRecorderView = (...fields) =>
  useSelector(
    ({ recorder }) => Object.fromEntries(fields.map((field) => [field, recorder.view[field]])),
    shallowEqual,
  );

export const selectNewestRuns = createSelector(
  [({ sketch }) => sketch?.last, ({ pointsSinceSketch }) => pointsSinceSketch, ({ unsettled }) => unsettled],
  (last, pointsSinceSketch, unsettled) =>
    pointsSinceSketch ? runsOf([...pointsSinceSketch, ...unsettled], last) : undefined,
);

export const selectRider = createSelector(
  [({ position }) => position, ({ headingDeg }) => headingDeg],
  (position, headingDeg) => position && { position, headingDeg },
);

export const useLocationTrouble = () => useSyncExternalStore(onLocationTroubleChange, getLocationTrouble);
