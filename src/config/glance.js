// How long Record's message slot keeps what passes. A message with a button stays longer, to give time to reach it.
export const CUE_SHOWN_MS = 8000;
export const OFFER_SHOWN_MS = 20_000;

// Figures turn to another page before the map has less of an upright screen. It usually has about a third.
export const MAP_SHARE = 0.27;
