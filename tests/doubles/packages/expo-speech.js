/** `spoken` has the text and options of each utterance. One ends only when a test calls its `onDone`. */
export const voice = (globalThis.phoneVoice ??= { spoken: [], stops: 0 });

export function speak(text, options) {
  voice.spoken.push({ text, ...options });
}

export async function stop() {
  voice.stops += 1;
}
