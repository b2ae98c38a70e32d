// Reads one ride script per line on standard input, and prints one result per line. See docs/dev/accuracy.md.
import { createInterface } from 'node:readline';
import { replayRide } from '../src/logic/recorder/replay.js';

function resultOf(script) {
  const { figures, samples, sounds, looks } = replayRide(script);
  const unlinked = script.monitorKey || samples.length > 0 ? null : { monitor: 'unlinked' };
  return {
    ...figures,
    powerSamples: samples.length,
    sounds,
    looks: looks.map((look) => ({ ...look, ...unlinked })),
  };
}

let lineNumber = 0;
for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  lineNumber += 1;
  if (line.trim() === '') continue;
  try {
    console.log(JSON.stringify(resultOf(JSON.parse(line.trim()))));
  } catch (error) {
    console.error(`Line ${lineNumber} is not a ride script: ${error.message}`);
    process.exitCode = 1;
    break;
  }
}
