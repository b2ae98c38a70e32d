import { readdirSync, readFileSync } from 'node:fs';
import { loudnessLufs } from '../../scripts/sounds/loudness.js';
import { recipes } from '../../scripts/sounds/recipes.js';
import { synthesise } from '../../scripts/sounds/synthesise.js';
import { LONGEST_SOUND_SEC, SPEECH_FROM_SEC, SPEECH_UNTIL_SEC } from '../../src/config/sounds.js';
import { SOUNDS } from '../../src/logic/sounds/catalogue.js';

const FOLDER = `${__dirname}/../../assets/sounds`;
const NAMES = [...Object.keys(SOUNDS), 'volumeSample'];

function readSound(name) {
  const file = readFileSync(`${FOLDER}/${name}.wav`);
  const rateHz = file.readUInt32LE(24);
  const length = file.readUInt32LE(40) / 2;
  const samples = Float64Array.from({ length }, (_, i) => file.readInt16LE(44 + 2 * i) / 32_767);
  const between = (fromSec, toSec) => samples.subarray(fromSec * rateHz, toSec * rateHz);
  return { samples, rateHz, between, lengthSec: length / rateHz };
}

const peak = (samples) => samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
const dbfs = (samples) => 20 * Math.log10(peak(samples));

function pitchHz({ between }, fromSec, toSec) {
  const rises = between(fromSec, toSec).filter((sample, i, all) => sample >= 0 && all[i - 1] < 0);
  return rises.length / (toSec - fromSec);
}

test('the meter reads a full-scale 1 kHz tone as the standard says', () => {
  const tone = Float64Array.from({ length: 16_000 }, (_, i) => Math.sin((2 * Math.PI * i) / 16));
  expect(loudnessLufs(tone, 16_000)).toBeCloseTo(-3, 0);
});

test('every sound has a file, and every file a sound', () => {
  const files = NAMES.map((name) => `${name}.wav`).sort();
  expect(readdirSync(FOLDER).sort()).toEqual([...files, 'index.js'].sort());
  expect(
    readFileSync(`${FOLDER}/index.js`, 'utf8')
      .match(/\w+\.wav/g)
      .sort(),
  ).toEqual(files);
});

describe.each(NAMES)('%s', (name) => {
  const sound = readSound(name);
  const { samples, rateHz, between, lengthSec } = sound;
  const { speechPref, isAmbient } = SOUNDS[name] ?? {};
  const onsetSec = samples.findIndex((sample) => Math.abs(sample) > 0.01) / rateHz;

  test('is what the script makes', () => {
    const made = synthesise(recipes.find((recipe) => recipe.name === name));
    expect(made).toHaveLength(samples.length);
    expect(peak(made.map((sample, i) => sample - samples[i]))).toBeLessThan(1e-4);
  });

  test('is short, or silent under the voice', () => {
    expect(lengthSec).toBeGreaterThan(0.6);
    expect(lengthSec).toBeLessThanOrEqual(speechPref ? SPEECH_UNTIL_SEC : LONGEST_SOUND_SEC);
    expect(peak(between(speechPref ? SPEECH_FROM_SEC : lengthSec - 0.03, lengthSec))).toBe(0);
  });

  test('has headroom, and the loudness of the others', () => {
    expect(dbfs(samples)).toBeLessThan(-1);
    expect(loudnessLufs(samples, rateHz)).toBeCloseTo(isAmbient ? -21 : -12, 0);
  });

  test('opens with a faint lead-in', () => {
    expect(onsetSec).toBeGreaterThanOrEqual(name === 'bell' ? 0.1 : 0.3);
    expect(onsetSec).toBeLessThan(0.35);
    expect(dbfs(between(0, 0.09))).toBeGreaterThan(-60);
  });

  test('fades in and out, so that it does not click', () => {
    const endSec = samples.findLastIndex((sample) => Math.abs(sample) > 0.01) / rateHz;
    expect(peak(between(onsetSec, onsetSec + 0.0005))).toBeLessThan(0.1);
    expect(peak(between(endSec - 0.002, endSec))).toBeLessThan(0.03);
  });

  test('is pitched for a small speaker', () => {
    const hz = pitchHz(sound, onsetSec, onsetSec + 0.1);
    expect(hz).toBeGreaterThan(700);
    expect(hz).toBeLessThan(3000);
  });
});

test('the climb rises by an octave, and the descent falls by one', () => {
  const interval = (name) => pitchHz(readSound(name), 1, 1.2) / pitchHz(readSound(name), 0.32, 0.44);
  expect(interval('climb')).toBeCloseTo(2, 1);
  expect(interval('descent')).toBeCloseTo(0.5, 1);
});
