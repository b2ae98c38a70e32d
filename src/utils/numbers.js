export const clamp = (value, low, high) => Math.max(low, Math.min(high, value));

/** Adding 0 turns -0, which does not survive JSON, into 0. */
export const roundTo = (number, decimals) => Math.round(number * 10 ** decimals) / 10 ** decimals + 0;

/** Rounds first, so that a sum such as 2.4999999999 does not lose a whole step. */
export const floorTo = (number, decimals) => Math.floor(roundTo(number * 10 ** decimals, 6)) / 10 ** decimals;
