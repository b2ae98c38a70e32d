import { BATTERY_EVENT_KINDS, SERVICE_CATEGORIES } from '../../config/devices';
import { dayText } from '../../utils/dates';

const EVENT_ICONS = {
  charge: 'battery-charging-outline',
  replace: 'swap-horizontal-outline',
  test: 'pulse-outline',
};

const joined = (parts) => parts.filter(Boolean).join(' · ');

export const batteryEventRow = ({ kind, day, restingVoltage }) => ({
  icon: EVENT_ICONS[kind],
  title: BATTERY_EVENT_KINDS[kind],
  detail: joined([dayText(day), restingVoltage !== null && `${restingVoltage}\u00a0V at rest`]),
});

export const serviceRecordRow = ({ category, day, provider, cost, nextDueDay, isDueSettled }) => ({
  icon: 'construct-outline',
  title: SERVICE_CATEGORIES[category],
  detail:
    joined([dayText(day), provider, cost !== null && `Cost\u00a0${cost.toFixed(2)}`]) +
    (nextDueDay ? `\nNext due ${dayText(nextDueDay)}${isDueSettled ? ' · Done' : ''}` : ''),
});
