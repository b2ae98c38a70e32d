export const DASH = '—';

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

export const UNIT_SYSTEMS = {
  metric: { longM: 1000, long: 'km', shortM: 1, short: 'm', speed: 'km/h' },
  imperial: { longM: METRES_PER_MILE, long: 'mi', shortM: METRES_PER_FOOT, short: 'ft', speed: 'mph' },
};

/** A figure is `{ value, unit }`, so that a screen can set the two in different sizes. */
export function figure(number, decimals, unit) {
  if (!Number.isFinite(number)) return { value: DASH, unit: '' };
  // Rounding first keeps a small negative number from showing as -0.0.
  return { value: Number(number.toFixed(decimals)).toFixed(decimals), unit };
}

export const figureText = ({ value, unit }) =>
  unit === '' || unit === '%' ? value + unit : `${value} ${unit}`;

const scaled = (number, divisor) => (number == null ? null : number / divisor);

export function distanceFigure(metres, units) {
  const { longM, long } = UNIT_SYSTEMS[units];
  return figure(scaled(metres, longM), 2, long);
}

export function heightFigure(metres, units) {
  const { shortM, short } = UNIT_SYSTEMS[units];
  return figure(scaled(metres, shortM), 0, short);
}

export function speedFigure(mps, units) {
  const { longM, speed } = UNIT_SYSTEMS[units];
  return figure(scaled(mps, longM / 3600), 1, speed);
}

export const gradeFigure = (pct) => figure(pct, 1, '%');

export function signedGradeFigure(pct) {
  const { value, unit } = gradeFigure(pct);
  return { value: Number(value) > 0 ? `+${value}` : value.replace('-', '−'), unit };
}

export function durationFigure(seconds) {
  if (!Number.isFinite(seconds)) return { value: DASH, unit: '' };
  const whole = Math.floor(seconds);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const pad = (number) => String(number).padStart(2, '0');
  return { value: `${hours ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`, unit: '' };
}

/** "20 min" and not 19:59, which beside a time of day would read as one. */
export function roughDurationText(ms) {
  if (ms < 60_000) return `${Math.floor(ms / 1000)} s`;
  const minutes = Math.round(ms / 60_000);
  return [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}
