// Writes assets/sounds from the recipes, and prints each sound's measurements.
import { writeFileSync } from 'node:fs';
import { loudnessLufs } from './loudness.js';
import { recipes } from './recipes.js';
import { synthesise } from './synthesise.js';
import { encodeWav } from './wav.js';

const rounded = (number) => Number(number.toFixed(2));

const measurements = {};
for (const recipe of recipes) {
  const { name, rateHz } = recipe;
  const samples = synthesise(recipe);
  writeFileSync(new URL(`../../assets/sounds/${name}.wav`, import.meta.url), encodeWav(samples, rateHz));
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  measurements[name] = {
    seconds: rounded(samples.length / rateHz),
    peakDbfs: rounded(20 * Math.log10(peak)),
    lufs: rounded(loudnessLufs(samples, rateHz)),
  };
}
console.table(measurements);
