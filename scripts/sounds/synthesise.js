import { loudnessLufs } from './loudness.js';

const RELEASE_SEC = 0.06;
const TAIL_SEC = 0.04;
// Many speakers sleep through digital silence, so the lead-in is a hum too low and faint to hear.
const HUM = { hz: 60, level: 0.004 };

// A raised cosine from 0 to 1. Any sharper edge would click.
const ease = (fraction) => (1 - Math.cos(Math.PI * Math.min(1, fraction))) / 2;

function noteAt(sec, { hz, toHz = hz, lengthSec }, { partials, attackSec, decaySec = Infinity }) {
  const cycles = hz * sec + ((toHz - hz) * sec ** 2) / (2 * lengthSec);
  const edges = ease(sec / attackSec) * ease((lengthSec - sec) / RELEASE_SEC);
  let sum = 0;
  for (const [multiple, level] of partials) {
    // Higher partials of a struck note die sooner.
    const decay = Math.exp((-sec * Math.sqrt(multiple)) / decaySec);
    sum += level * decay * Math.sin(2 * Math.PI * multiple * cycles);
  }
  return edges * sum;
}

function humAt(sec, leadInSec) {
  if (sec >= leadInSec) return 0;
  return HUM.level * Math.sin((Math.PI * sec) / leadInSec) * Math.sin(2 * Math.PI * HUM.hz * sec);
}

/** A recipe's samples, from -1 to 1. */
export function synthesise({ voice, notes, rateHz, leadInSec, lufs, totalSec }) {
  const notesSec = notes.reduce((last, { atSec, lengthSec }) => Math.max(last, atSec + lengthSec), 0);
  const samples = new Float64Array(Math.round(Math.max(totalSec, leadInSec + notesSec + TAIL_SEC) * rateHz));
  for (const note of notes) {
    const first = Math.round((leadInSec + note.atSec) * rateHz);
    // A partial above half the rate would fold back as a wrong note.
    const partials = voice.partials.filter(([multiple]) => multiple * note.hz < rateHz / 2);
    for (let i = 0; i < note.lengthSec * rateHz; i++) {
      samples[first + i] += noteAt(i / rateHz, note, { ...voice, partials });
    }
  }
  const gain = 10 ** ((lufs - loudnessLufs(samples, rateHz)) / 20);
  return samples.map((sample, i) => gain * sample + humAt(i / rateHz, leadInSec));
}
