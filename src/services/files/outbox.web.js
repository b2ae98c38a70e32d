// A browser's exports go straight to its downloads, so the app keeps no copy.
export function clearOutbox() {}

export function clearCachedFiles() {}
