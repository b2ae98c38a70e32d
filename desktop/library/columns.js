import { tripDeviceText, tripStartText, tripTitle } from '../../src/logic/records/trip';
import { DASH, distanceFigure, durationFigure, figureText } from '../../src/utils/units';

const TITLE_MIN_WIDTH = 180;

// `sorts` maps the trips service's orders to their direction, and a first press gives the first of them.
export const TITLE_COLUMN = {
  label: 'Title',
  sorts: { title: 'ascending', titleReversed: 'descending' },
  textOf: tripTitle,
};

// A narrow window drops these from the end.
const OTHER_COLUMNS = [
  { label: 'Date', width: 216, sorts: { newest: 'descending', oldest: 'ascending' }, textOf: tripStartText },
  {
    label: 'Distance',
    width: 124,
    isNumber: true,
    sorts: { longest: 'descending', shortest: 'ascending' },
    textOf: (trip, { units }) => figureText(distanceFigure(trip.distanceM, units)),
  },
  {
    label: 'Duration',
    width: 128,
    isNumber: true,
    sorts: { longestTime: 'descending', shortestTime: 'ascending' },
    textOf: (trip) => figureText(durationFigure(trip.elapsedSec)),
  },
  { label: 'Device', width: 160, textOf: tripDeviceText },
  {
    label: 'Folder',
    width: 160,
    textOf: (trip, { folders }) => folders.find(({ id }) => id === trip.folderId)?.name ?? DASH,
  },
];

/** The columns that fit beside the title in `room`, each with its width at the rider's text size. */
export function columnsFitting(room, textScale) {
  const fitting = [];
  let left = room - TITLE_MIN_WIDTH * textScale;
  for (const column of OTHER_COLUMNS) {
    const width = column.width * textScale;
    left -= width;
    if (left >= 0) fitting.push({ ...column, width });
  }
  return fitting;
}

export const cellStyle = ({ width, isNumber }) => ({
  ...(width ? { width } : { flex: 1 }),
  justifyContent: 'center',
  alignItems: isNumber ? 'flex-end' : 'stretch',
  paddingHorizontal: 12,
});
