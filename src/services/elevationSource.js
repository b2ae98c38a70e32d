import { logError } from './log';

// An ElevationSource gives the ground's height at a position: `elevationAt({ lat, lon })` resolves to metres,
// or to null where it has none. The app uses no hosted source, so grade comes from the phone's own altitude.

export const localElevationSource = { elevationAt: async () => null };

async function addElevation(fix, source) {
  try {
    const elevationM = await source.elevationAt({ lat: fix.lat, lon: fix.lon });
    return Number.isFinite(elevationM) ? { ...fix, elevationM } : fix;
  } catch (error) {
    // A failed lookup must not cost the trip a fix.
    logError('looking up a height', error);
    return fix;
  }
}

/** The same fixes, with `elevationM` wherever the source knows it. */
export function withElevation(fixes, source = localElevationSource) {
  return Promise.all(fixes.map((fix) => addElevation(fix, source)));
}
