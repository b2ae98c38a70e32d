import { parseISO } from 'date-fns/parseISO';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { FIRST_RECORD_DAY, LAST_RECORD_DAY } from '../../config/devices.js';
import { isPosition } from '../../utils/geo.js';
import { shortened } from './wording.js';

// Turns GPX text into plain tracks and waypoints, as the many apps and receivers that write it spell them.

const PARSER_OPTIONS = {
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  // This is also what turns on numeric references such as &#233;.
  htmlEntities: true,
  transformTagName: (name) => name.toLowerCase(),
  transformAttributeName: (name) => name.toLowerCase(),
};

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const DATE_TIME =
  /^(\d{4})[-/](\d\d)[-/](\d\d)[T ](\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?) ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;
const MAX_NUMBER_LENGTH = 40;

const NO_TIME = { t: null, utcOffsetMin: 0 };

// A receiver that does not know the time writes the year 1, 1901 or 1970.
const isRealTime = (t) => t > Date.parse(FIRST_RECORD_DAY) && t <= Date.parse(LAST_RECORD_DAY);

const listOf = (nodes) => (nodes === undefined ? [] : [nodes].flat());

function textOf(nodes) {
  const node = Array.isArray(nodes) ? nodes[0] : nodes;
  return (typeof node === 'object' ? (node['#text'] ?? '') : (node ?? '')).trim();
}

function numberOf(node) {
  const text = textOf(node);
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

function speedOf({ speed, extensions }) {
  const speedMps = numberOf(speed ?? extensions?.speed ?? extensions?.trackpointextension?.speed);
  // Phones write a negative speed for an unknown one.
  return speedMps >= 0 ? speedMps : null;
}

function placeOf(node, tally) {
  const [lat, lon] = [numberOf(node['@_lat']), numberOf(node['@_lon'])];
  if (!isPosition({ lat, lon })) {
    tally.misplaced += 1;
    return null;
  }
  const timeText = textOf(node.time);
  const time = timeOf(timeText);
  if (time) {
    tally.timed += 1;
  } else if (timeText !== '') {
    tally.mistimed += 1;
    tally.firstBadTime ??= shortened(timeText, MAX_NUMBER_LENGTH);
  }
  return { lat, lon, ...(time && isRealTime(time.t) ? time : NO_TIME) };
}

function trackOf(node, nodeLists, tally) {
  const points = [];
  let segment = -1;
  let writtenOffsetMin = 0;
  for (const nodes of nodeLists) {
    let isJoined = false;
    for (const pointNode of nodes) {
      const place = placeOf(pointNode, tally);
      // Some apps mark a pause with an impossible position, so no line is drawn across one.
      if (place && !isJoined) segment += 1;
      isJoined = place !== null;
      if (!place) continue;
      const { t, lat, lon, utcOffsetMin } = place;
      writtenOffsetMin ||= utcOffsetMin;
      const [altM, speedMps] = [numberOf(pointNode.ele), speedOf(pointNode)];
      points.push({ t, lat, lon, altM, accuracyM: null, speedMps, gradePct: null, segment });
    }
  }
  return {
    name: textOf(node.name),
    description: textOf(node.desc),
    originalId: textOf(node.extensions?.tripid) || null,
    utcOffsetMin: numberOf(node.extensions?.utcoffsetmin) ?? (writtenOffsetMin || null),
    points,
  };
}

function waypointOf(node, tally) {
  const place = placeOf(node, tally);
  const [name, description, comment, type] = [node.name, node.desc, node.cmt, node.type].map(textOf);
  return place && { ...place, name, description, comment, type };
}

function parseXml(text) {
  if (!/<\/(\w+:)?gpx\s*>|<gpx\b[^<>]*\/>/i.test(text)) {
    throw new Error('It is cut off: the closing </gpx> is missing. Copy or export it again.');
  }
  const verdict = XMLValidator.validate(text);
  if (verdict !== true) throw new Error(`Its XML is damaged at line ${verdict.err.line}: ${verdict.err.msg}`);
  try {
    return new XMLParser(PARSER_OPTIONS).parse(text);
  } catch (error) {
    throw new Error(`Its XML cannot be read: ${error.message}.`);
  }
}

/** `tally` counts the places that had no valid position, a readable time and an unreadable one. */
export function parseGpx(text) {
  // Blank lines before the XML declaration are common, though not allowed. The root is the first element.
  const roots = listOf(parseXml(text.trimStart()).gpx);
  if (roots.length !== 1) throw new Error('It is not one GPX document.');
  const [gpx] = roots;
  const tally = { misplaced: 0, timed: 0, mistimed: 0, firstBadTime: null };
  const segmentsOf = (track) => listOf(track.trkseg).map((segment) => listOf(segment.trkpt));
  const tracks = [
    ...listOf(gpx.trk).map((track) => trackOf(track, segmentsOf(track), tally)),
    ...listOf(gpx.rte).map((route) => trackOf(route, [listOf(route.rtept)], tally)),
  ];
  return {
    name: textOf(gpx.metadata?.name ?? gpx.name),
    tracks: tracks.filter(({ points }) => points.length > 0),
    waypoints: listOf(gpx.wpt)
      .map((node) => waypointOf(node, tally))
      .filter(Boolean),
    tally,
  };
}
