import escapeHtml from 'escape-html';
import { OBSERVATION_CATEGORIES } from '../../../config/recording.js';
import { isPosition } from '../../../utils/geo.js';

const OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Wheelchair Trip Tracker" xmlns="http://www.topografix.com/GPX/1/1" xmlns:wtt="urn:wheelchair-trip-tracker:gpx:1">
`;

// XML 1.0 has no way to write these, not even escaped.
const NOT_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

// The schema's numbers may not have an exponent, which JavaScript gives to those below a millionth.
const decimalText = (number, decimals) =>
  number
    .toFixed(decimals)
    .replace(/\.?0+$/, '')
    .replace(/^-0$/, '0');

const DEGREE_DECIMALS = 9;
const METRE_DECIMALS = 3;

function positionAttributes({ lat, lon }) {
  // The schema stops just short of 180, which is the same meridian as -180.
  const lonText = decimalText(lon, DEGREE_DECIMALS).replace(/^180$/, '-180');
  return `lat="${decimalText(lat, DEGREE_DECIMALS)}" lon="${lonText}"`;
}

const textTag = (tag, text) => (text ? `<${tag}>${escapeHtml(text.replace(NOT_XML, ''))}</${tag}>` : '');
const timeTag = (t) => (t === null ? '' : `<time>${new Date(t).toISOString()}</time>`);
const heightTag = (altM) => (altM === null ? '' : `<ele>${decimalText(altM, METRE_DECIMALS)}</ele>`);

function waypointXml(observation) {
  const { t, category, text } = observation;
  const tags = [
    timeTag(t),
    textTag('name', OBSERVATION_CATEGORIES[category]),
    textTag('desc', text),
    textTag('type', category),
  ];
  return `  <wpt ${positionAttributes(observation)}>${tags.join('')}</wpt>\n`;
}

const pointXml = (point) =>
  `      <trkpt ${positionAttributes(point)}>${heightTag(point.altM)}${timeTag(point.t)}</trkpt>\n`;

function trackOpening({ id, title, notes, utcOffsetMin, isDemo }) {
  const extensions = [
    textTag('wtt:tripId', id),
    textTag('wtt:utcOffsetMin', String(utcOffsetMin)),
    textTag('wtt:isDemo', isDemo && 'true'),
  ].join('');
  return `  <trk>\n    ${textTag('name', title)}${textTag('desc', notes)}<extensions>${extensions}</extensions>\n`;
}

async function* writeTracks(entries) {
  let isInTrack = false;
  let segment = null;
  const segmentClosing = () => (segment === null ? '' : '    </trkseg>\n');
  const trackClosing = () => (isInTrack ? `${segmentClosing()}  </trk>\n` : '');
  for await (const { type, record, rows } of entries) {
    if (type === 'trip') {
      yield trackClosing() + trackOpening(record);
      [isInTrack, segment] = [true, null];
    } else if (type === 'points') {
      let xml = '';
      for (const point of rows) {
        if (point.segment !== segment) xml += `${segmentClosing()}    <trkseg>\n`;
        segment = point.segment;
        xml += pointXml(point);
      }
      yield xml;
    }
  }
  yield trackClosing();
}

/** GPX 1.1 puts every waypoint before the first track, so `entriesWith(type)` is asked for the trips twice. */
export async function* writeGpx(entriesWith) {
  yield OPENING;
  for await (const { type, record } of entriesWith('observation')) {
    if (type === 'observation' && isPosition(record)) yield waypointXml(record);
  }
  yield* writeTracks(entriesWith('points'));
  yield '</gpx>\n';
}
