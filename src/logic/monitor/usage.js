export const createUsage = (startedAt) => ({ startedAt });

/** Takes a `reading`, `pause`, `resume` or `stop` event. */
export const stepUsage = (usage) => ({ usage, samples: [] });

export const viewUsage = () => ({ tripAh: null });

export const totalUsage = () => ({
  consumedAh: null,
  energyWh: null,
  consumptionPartial: false,
  peakWatts: null,
  minVolts: null,
  maxMidpointDevPct: null,
});
