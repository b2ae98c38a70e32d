// Writes assets/sounds from the recipes, with the index that bundles them, and prints each sound's measurements.
import { writeFileSync } from 'node:fs';
import { loudnessLufs } from './loudness.js';
import { recipes } from './recipes.js';
import { synthesise } from './synthesise.js';
import { encodeWav } from './wav.js';

const rounded = (number) => Number(number.toFixed(2));

const write = (name, content) =>
  writeFileSync(new URL(`../../assets/sounds/${name}`, import.meta.url), content);

const measurements = {};
for (const recipe of recipes) {
  const { name, rateHz } = recipe;
  const samples = synthesise(recipe);
  write(`${name}.wav`, encodeWav(samples, rateHz));
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  measurements[name] = {
    seconds: rounded(samples.length / rateHz),
    peakDbfs: rounded(20 * Math.log10(peak)),
    lufs: rounded(loudnessLufs(samples, rateHz)),
  };
}

const entries = recipes.map(({ name }) => `  ${name}: require('./${name}.wav'),\n`).join('');
write('index.js', `// Written by \`npm run sounds\`.\nexport const SOUND_FILES = {\n${entries}};\n`);
console.table(measurements);
