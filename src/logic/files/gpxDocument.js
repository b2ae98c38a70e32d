import { parseISO } from 'date-fns/parseISO';
import { FIRST_RECORD_DAY, LAST_RECORD_DAY } from '../../config/devices.js';
import { isPosition } from '../../utils/geo.js';
import { shortened } from './wording.js';
import { childOf, childrenOf, readXml } from './xml.js';

// Turns GPX text into plain tracks and waypoints, as the many apps and receivers that write it spell them.

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const DATE_TIME =
  /^(\d{4})[-/](\d\d)[-/](\d\d)[T ](\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?) ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;
const MAX_NUMBER_LENGTH = 40;

const NO_TIME = { t: null, utcOffsetMin: 0 };

// A receiver that does not know the time writes the year 1, 1901 or 1970.
const isRealTime = (t) => t > Date.parse(FIRST_RECORD_DAY) && t <= Date.parse(LAST_RECORD_DAY);

const textOf = (element, ...path) => path.reduce(childOf, element)?.text.trim() ?? '';

function numberOf(text) {
  if (text.length > MAX_NUMBER_LENGTH || !DECIMAL.test(text)) return null;
  const number = Number(text.replace(',', '.'));
  return Math.abs(number) <= Number.MAX_SAFE_INTEGER ? number : null;
}

/** `{ t, utcOffsetMin }`, or null. GPX times are in UTC unless they say otherwise. */
function timeOf(text) {
  const match = DATE_TIME.exec(text);
  if (!match) return null;
  const [, year, month, day, clock, hours = '+00', minutes = '00'] = match;
  const t = parseISO(`${year}-${month}-${day}T${clock}${hours}:${minutes}`).getTime();
  const utcOffsetMin = Number(hours) * 60 + Number(hours[0] + minutes);
  return Number.isNaN(t) ? null : { t, utcOffsetMin };
}

function speedOf(element) {
  const speedMps = numberOf(
    textOf(element, 'speed') ||
      textOf(element, 'extensions', 'speed') ||
      textOf(element, 'extensions', 'trackpointextension', 'speed'),
  );
  // Phones write a negative speed for an unknown one.
  return speedMps >= 0 ? speedMps : null;
}

function placeOf(element, tally) {
  const [lat, lon] = [element.attributes.lat, element.attributes.lon].map((text = '') =>
    numberOf(text.trim()),
  );
  if (!isPosition({ lat, lon })) {
    tally.misplaced += 1;
    return null;
  }
  const timeText = textOf(element, 'time');
  const time = timeOf(timeText);
  if (time) {
    tally.timed += 1;
  } else if (timeText !== '') {
    tally.mistimed += 1;
    tally.firstBadTime ??= shortened(timeText, MAX_NUMBER_LENGTH);
  }
  return { lat, lon, ...(time && isRealTime(time.t) ? time : NO_TIME) };
}

function pointOf(element, tally) {
  const place = placeOf(element, tally);
  return (
    place && Object.assign(place, { altM: numberOf(textOf(element, 'ele')), speedMps: speedOf(element) })
  );
}

function trackOf(element, pointLists) {
  const points = [];
  let segment = -1;
  let writtenOffsetMin = 0;
  for (const list of pointLists) {
    let isJoined = false;
    for (const point of list) {
      // Some apps mark a pause with an impossible position, so no line is drawn across one.
      if (point && !isJoined) segment += 1;
      isJoined = point !== null;
      if (!point) continue;
      const { t, lat, lon, altM, speedMps, utcOffsetMin } = point;
      writtenOffsetMin ||= utcOffsetMin;
      points.push({ t, lat, lon, altM, accuracyM: null, speedMps, gradePct: null, segment });
    }
  }
  return {
    name: textOf(element, 'name'),
    description: textOf(element, 'desc'),
    originalId: textOf(element, 'extensions', 'tripid') || null,
    isDemo: textOf(element, 'extensions', 'isdemo') === 'true',
    utcOffsetMin: numberOf(textOf(element, 'extensions', 'utcoffsetmin')) ?? (writtenOffsetMin || null),
    points,
  };
}

function waypointOf(element, tally) {
  const place = placeOf(element, tally);
  const [name, description, comment, type] = ['name', 'desc', 'cmt', 'type'].map((tag) =>
    textOf(element, tag),
  );
  return place && { ...place, name, description, comment, type };
}

/** `tally` counts the places that had no valid position, a readable time and an unreadable one. */
export async function parseGpx(pieces) {
  const tally = { misplaced: 0, timed: 0, mistimed: 0, firstBadTime: null };
  const condense = (name, element) =>
    name === 'trkpt' || name === 'rtept' ? pointOf(element, tally) : element;
  const roots = childrenOf(await readXml(pieces, condense), 'gpx');
  if (roots.length !== 1) throw new Error('It is not one GPX document.');
  const [gpx] = roots;
  const segmentsOf = (track) => childrenOf(track, 'trkseg').map((segment) => childrenOf(segment, 'trkpt'));
  const tracks = [
    ...childrenOf(gpx, 'trk').map((track) => trackOf(track, segmentsOf(track))),
    ...childrenOf(gpx, 'rte').map((route) => trackOf(route, [childrenOf(route, 'rtept')])),
  ];
  return {
    name: textOf(gpx, 'metadata', 'name') || textOf(gpx, 'name'),
    tracks: tracks.filter(({ points }) => points.length > 0),
    waypoints: childrenOf(gpx, 'wpt')
      .map((element) => waypointOf(element, tally))
      .filter(Boolean),
    tally,
  };
}
