export const createCues = () => ({});

/** Turns changes in what Record shows into sounds. */
export const stepCues = (cues) => ({ cues, sounds: [] });
