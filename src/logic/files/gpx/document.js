import { parseISO } from 'date-fns/parseISO';
import { FIRST_RECORD_DAY, LAST_RECORD_DAY } from '../../../config/devices.js';
import { MAX_GPX_POINTS, MAX_GPX_TRACKS, MAX_GPX_WAYPOINTS } from '../../../config/files.js';
import { isPosition } from '../../../utils/geo.js';
import { shortened } from '../../../utils/words.js';
import { checkCount } from '../wording.js';
import { readXml, TEXT, textOf } from './xml.js';

// Turns GPX text into plain tracks and waypoints, as the many apps and receivers that write it spell them.

const POINT = {
  time: TEXT,
  ele: TEXT,
  speed: TEXT,
  extensions: { speed: TEXT, trackpointextension: { speed: TEXT } },
};
const HEADING = { name: TEXT, desc: TEXT, extensions: { tripid: TEXT, isdemo: TEXT, utcoffsetmin: TEXT } };
const SHAPE = {
  gpx: {
    name: TEXT,
    metadata: { name: TEXT },
    wpt: { time: TEXT, name: TEXT, desc: TEXT, cmt: TEXT, type: TEXT },
    trk: { ...HEADING, trkseg: { trkpt: POINT } },
    rte: { ...HEADING, rtept: POINT },
  },
};

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const DATE_TIME =
  /^(\d{4})[-/](\d\d)[-/](\d\d)[T ](\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?) ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;
const MAX_NUMBER_LENGTH = 40;

const NO_TIME = { t: null, utcOffsetMin: 0 };

// A receiver that does not know the time writes the year 1, 1901 or 1970.
const isRealTime = (t) => t > Date.parse(FIRST_RECORD_DAY) && t <= Date.parse(LAST_RECORD_DAY);

// Text that is kept is copied, because a slice would hold its whole piece of the file in memory.
const keptTextOf = (...path) =>
  textOf(...path)
    .split('')
    .join('');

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

/** Gathers the points of one track or route after another. */
function createTrackTaker(tally) {
  let [points, segment, isJoined, writtenOffsetMin] = [[], -1, false, 0];
  let pointCount = 0;
  return {
    takePoint(element) {
      const place = placeOf(element, tally);
      // Some apps mark a pause with an impossible position, so no line is drawn across one.
      if (place && !isJoined) segment += 1;
      isJoined = place !== null;
      if (!place) return;
      checkCount(++pointCount, MAX_GPX_POINTS, 'points');
      const { t, lat, lon, utcOffsetMin } = place;
      writtenOffsetMin ||= utcOffsetMin;
      points.push({
        t,
        lat,
        lon,
        altM: numberOf(textOf(element, 'ele')),
        speedMps: speedOf(element),
        segment,
      });
    },
    endSegment() {
      isJoined = false;
    },
    endTrack(element) {
      const track = {
        name: keptTextOf(element, 'name'),
        description: keptTextOf(element, 'desc'),
        originalId: keptTextOf(element, 'extensions', 'tripid') || null,
        isDemo: textOf(element, 'extensions', 'isdemo') === 'true',
        utcOffsetMin: numberOf(textOf(element, 'extensions', 'utcoffsetmin')) ?? (writtenOffsetMin || null),
        points,
      };
      [points, segment, isJoined, writtenOffsetMin] = [[], -1, false, 0];
      return track;
    },
  };
}

function waypointOf(element, tally) {
  const place = placeOf(element, tally);
  const [name, description, comment, type] = ['name', 'desc', 'cmt', 'type'].map((tag) =>
    keptTextOf(element, tag),
  );
  return place && { ...place, name, description, comment, type };
}

/**
 * A file is refused as soon as it passes a count. `tally` counts the places that had no valid position,
 * a readable time and an unreadable one.
 */
export async function parseGpx(pieces) {
  const tally = { misplaced: 0, timed: 0, mistimed: 0, firstBadTime: null };
  const [tracks, waypoints, names] = [[], [], []];
  const { takePoint, endSegment, endTrack } = createTrackTaker(tally);
  const notOneDocument = () => new Error('It is not one GPX document.');

  function takeTrack(element) {
    const track = endTrack(element);
    if (track.points.length > 0) checkCount(tracks.push(track), MAX_GPX_TRACKS, 'routes');
  }

  await readXml(pieces, SHAPE, {
    trkpt: takePoint,
    rtept: takePoint,
    trkseg: endSegment,
    trk: takeTrack,
    rte: takeTrack,
    wpt(element) {
      const waypoint = waypointOf(element, tally);
      if (waypoint) checkCount(waypoints.push(waypoint), MAX_GPX_WAYPOINTS, 'waypoints');
    },
    gpx(element) {
      if (names.push(textOf(element, 'metadata', 'name') || textOf(element, 'name')) > 1)
        throw notOneDocument();
    },
  });
  if (names.length === 0) throw notOneDocument();
  return { name: names[0], tracks, waypoints, tally };
}
