import { demoRideScript } from '../../src/logic/demo/demoRide.js';
import { recordEvents, soundNames } from './track/recordRide.js';

test("the demo's ramp chimes only because its phone is mounted", () => {
  const { events, device } = demoRideScript();
  const upToTheHill = events.filter(({ t }) => t < 90_000);
  const mounted = recordEvents(upToTheHill, { device });
  expect(soundNames(mounted)).toEqual(['climb']);
  expect(mounted.maxGradePct).toBeGreaterThan(6);
  const noisyAir = upToTheHill.map((event, i) => ({ ...event, hPa: event.hPa + 0.03 * Math.sin(i * i) }));
  expect(soundNames(recordEvents(noisyAir))).toEqual([]);
});
