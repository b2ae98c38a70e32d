import { useDeferredValue } from 'react';

/** Draws its children for the first time in slices, between which taps are taken. Later changes are drawn at once. */
export default function Unhurried({ meanwhile = null, children }) {
  return useDeferredValue(true, false) ? children : meanwhile;
}
