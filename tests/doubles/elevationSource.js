/** An ElevationSource for tests: a fixed height for each position, from `heightAtM({ lat, lon })`. */
export const createFixedElevationSource = (heightAtM) => ({
  elevationAt: async (position) => heightAtM(position),
});
