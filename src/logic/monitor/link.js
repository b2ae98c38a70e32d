export const createLink = () => ({});

/** Takes a `readout` event. `reading` is set when the readout is a fresh, good one. */
export const stepLink = (link) => ({ link, reading: null });

export const viewLink = () => ({ monitor: 'linked', problem: null, watts: null, volts: null, socPct: null });
