import { dayAt, timeText } from '../../src/utils/dates';
import {
  distanceFigure,
  durationFigure,
  figureText,
  heightFigure,
  signedGradeFigure,
  speedFigure,
} from '../../src/utils/units';

test.each([
  [distanceFigure(1000, 'metric'), '1.00 km'],
  [distanceFigure(1000, 'imperial'), '0.62 mi'],
  [speedFigure(1.5, 'metric'), '5.4 km/h'],
  [speedFigure(1.78816, 'imperial'), '4.0 mph'],
  [heightFigure(10, 'imperial'), '33 ft'],
  [heightFigure(null, 'metric'), '—'],
  [signedGradeFigure(4.24), '+4.2%'],
  [signedGradeFigure(-8), '−8.0%'],
  [signedGradeFigure(-0.04), '0.0%'],
  [durationFigure(59.9), '0:59'],
  [durationFigure(5058), '1:24:18'],
])('%j reads %s', (figure, text) => {
  expect(figureText(figure)).toBe(text);
});

test('a trip keeps the day and time of the place where it was ridden', () => {
  const t = Date.parse('2026-06-30T23:30Z');
  expect([dayAt(t, 60), timeText(t, 60)]).toEqual(['2026-07-01', '00:30']);
  expect([dayAt(t, -420), timeText(t, -420)]).toEqual(['2026-06-30', '16:30']);
});
