// How the open trip's events are written down. A later release must still read these rows, so a layout never changes.

// Events that come every second are stored as lists: the layout's code, the time since the row's own, then each
// field as a whole number at the decimals given here. Any other event is stored as it is.
const LAYOUTS = [
  { code: 0, type: 'tick', decimals: {} },
  { code: 1, type: 'fix', decimals: { lat: 8, lon: 8, altM: 2, accuracyM: 2, altAccuracyM: 2, speedMps: 3 } },
  { code: 2, type: 'pressure', decimals: { hPa: 4 } },
  { code: 3, type: 'tilt', decimals: { x: 4, y: 4, z: 4 } },
  { code: 5, type: 'north', decimals: { x: 2, y: 2, z: 2 } },
].map(({ code, type, decimals }) => ({
  code,
  type,
  fields: Object.entries(decimals).map(([name, count]) => ({ name, scale: 10 ** count })),
}));

// A monitor's readout is its figures, then all the rest of it, unless that is as in the one before in the row.
const READOUT = 4;

function packReadout({ t, readout: { counter, reading, ...readout }, ...event }, row) {
  const { volts, amps, watts, consumedAh, socPct, midpointDevPct, ...names } = reading;
  const packed = [READOUT, t - row.t, counter, volts, amps, watts, consumedAh, socPct, midpointDevPct];
  const rest = [event, readout, names];
  const isRepeat = JSON.stringify(rest) === JSON.stringify(row.rest);
  row.rest = rest;
  return isRepeat ? packed : [...packed, rest];
}

function unpackReadout([, ms, counter, volts, amps, watts, consumedAh, socPct, midpointDevPct, rest], row) {
  row.rest = rest ?? row.rest;
  const [event, readout, names] = row.rest;
  const reading = { volts, amps, watts, consumedAh, socPct, midpointDevPct, ...names };
  return { ...event, t: row.t + ms, readout: { ...readout, counter, reading } };
}

function packEvent(event, row) {
  if (event.readout?.reading) return packReadout(event, row);
  const { code, fields } = LAYOUTS.find(({ type }) => type === event.type) ?? {};
  if (!fields || Object.keys(event).length > fields.length + 2) return event;
  const whole = ({ name, scale }) =>
    Number.isFinite(event[name]) ? Math.round(event[name] * scale) + 0 : null;
  return [code, event.t - row.t, ...fields.map(whole)];
}

function unpackEvent(packed, row) {
  if (!Array.isArray(packed)) return packed;
  if (packed[0] === READOUT) return unpackReadout(packed, row);
  const { type, fields } = LAYOUTS.find(({ code }) => code === packed[0]);
  const event = { type, t: row.t + packed[1] };
  fields.forEach(({ name, scale }, i) => {
    event[name] = packed[i + 2] === null ? null : packed[i + 2] / scale;
  });
  return event;
}

/** An event as the journal will give it back. The recorder takes only this, so a replay ends in the same state. */
export const asJournaled = (event) =>
  event.readout ? event : unpackEvent(packEvent(event, { t: 0 }), { t: 0 });

/** A journal row: `{ t, events }`, with the events as JSON. */
export function packRow(events) {
  const row = { t: events[0].t };
  return { t: row.t, events: JSON.stringify(events.map((event) => packEvent(event, row))) };
}

export function unpackRow({ t, events }) {
  const row = { t };
  return JSON.parse(events).map((packed) => unpackEvent(packed, row));
}
