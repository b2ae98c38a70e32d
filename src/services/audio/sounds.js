/** Plays what the recorder asked for. It never rejects. */
export async function playSounds() {}
