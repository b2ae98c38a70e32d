import { tripDeviceText, tripStartText, tripTitle } from '../../src/logic/records/trip';
import { LETTERING } from '../../src/styles/lettering';
import { DASH, distanceFigure, durationFigure, figureText } from '../../src/utils/units';

const TITLE_WIDTH = 180;

export const folderNameOf = (trip, folders) => folders.find(({ id }) => id === trip.folderId)?.name;

// `sorts` maps the trips service's orders to their direction, and a first press gives the first of them.
export const TITLE_COLUMN = {
  label: 'Title',
  sorts: { title: 'ascending', titleReversed: 'descending' },
  textOf: tripTitle,
};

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
    isFolder: true,
    textOf: (trip, { folders }) => folderNameOf(trip, folders) ?? DASH,
  },
];

/** The columns beside the title, at the rider's text size. Those that do not sort need room to spare. */
export function columnsFitting(room, textScale) {
  const scale = Math.min(textScale, LETTERING.eyebrow.maxScale);
  const fitting = [];
  let spare = room - TITLE_WIDTH * scale;
  for (const column of OTHER_COLUMNS) {
    const width = column.width * scale;
    spare -= width;
    if (column.sorts || spare >= 0) fitting.push({ ...column, width });
  }
  return fitting;
}

// Words wrap when their column is squeezed, and figures keep their width.
export const cellStyle = ({ width, isNumber }) => ({
  ...(width ? { width, flexShrink: isNumber ? 0 : 1 } : { flex: 1, minWidth: `min(22%, ${TITLE_WIDTH}px)` }),
  justifyContent: 'center',
  alignItems: isNumber ? 'flex-end' : 'stretch',
  paddingHorizontal: 12,
});
