import { z } from 'zod';
import { UNASSIGNED_NAME } from '../../config/devices.js';
import { MAX_TITLE_LENGTH, OBSERVATION_CATEGORIES } from '../../config/recording.js';
import { timeText, weekdayText } from '../../utils/dates.js';
import { choiceField, noteField, textUpTo } from './fields.js';

export const tripTextSchema = z.object({
  title: textUpTo(MAX_TITLE_LENGTH).min(1, 'Give this trip a title.'),
  notes: noteField,
});

export const averageSpeedMps = ({ distanceM, movingSec }) => (movingSec > 0 ? distanceM / movingSec : null);

export const hasBatteryFigures = ({ consumedAh, energyWh, minVolts }) =>
  [consumedAh, energyWh, minVolts].some((value) => value !== null);

export const tripTitle = ({ title }) => title || 'Untitled trip';

export const tripDeviceText = ({ isDemo, deviceName }) =>
  isDemo ? 'Demo ride' : (deviceName ?? UNASSIGNED_NAME);

/** When it started, by the clock of the place where it was ridden. */
export const tripStartText = ({ day, startedAt, utcOffsetMin }) =>
  day === null ? 'No date' : `${weekdayText(day)}, ${timeText(startedAt, utcOffsetMin)}`;

export const observationSchema = z.object({
  category: choiceField(OBSERVATION_CATEGORIES, 'Choose a kind.'),
  text: noteField,
});

/** What is uncertain about an observation's place, or null. */
export function placeDoubtText({ lat, isApproximate }) {
  if (lat === null) return 'Place unknown';
  return isApproximate ? 'Place approximate' : null;
}
