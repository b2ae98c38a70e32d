import { timeText } from '../../utils/dates.js';

const PARTS_OF_DAY = [
  { fromHour: 21, name: 'Night' },
  { fromHour: 17, name: 'Evening' },
  { fromHour: 12, name: 'Afternoon' },
  { fromHour: 5, name: 'Morning' },
  { fromHour: 0, name: 'Night' },
];

export function suggestedTitle({ isDemo, startedAt, utcOffsetMin }) {
  if (isDemo) return 'Demo ride';
  const hour = parseInt(timeText(startedAt, utcOffsetMin), 10);
  return `${PARTS_OF_DAY.find(({ fromHour }) => hour >= fromHour).name} ride`;
}
