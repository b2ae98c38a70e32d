// How long Record's message slot keeps what passes. One with an offer to answer stays longer, to give time to reach it.
export const CUE_SHOWN_MS = 8000;
export const OFFER_SHOWN_MS = 15_000;

// Figures turn to another page before the map has less of an upright screen. It usually has about a third.
export const MAP_SHARE = 0.27;
