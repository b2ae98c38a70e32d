export const LOW_CHARGE_ALARM = 'Low charge';

const ALARM_NAMES = { 1: 'Low voltage', 2: 'High voltage', 4: LOW_CHARGE_ALARM, 128: 'Midpoint voltage' };
const NAMED_BITS = Object.keys(ALARM_NAMES).map(Number);
const NAMED_MASK = NAMED_BITS.reduce((mask, bit) => mask | bit);
const UNNAMED = 256;

// One list for each combination, so that a screen can tell by identity that nothing changed.
const lists = new Map();

/** The names of the monitor's own alarms that are on. */
export function alarmNames(alarmBits) {
  const combination = (alarmBits & NAMED_MASK) | (alarmBits & ~NAMED_MASK ? UNNAMED : 0);
  if (!lists.has(combination)) {
    const names = NAMED_BITS.filter((bit) => combination & bit).map((bit) => ALARM_NAMES[bit]);
    lists.set(combination, combination & UNNAMED ? [...names, 'Other alarm'] : names);
  }
  return lists.get(combination);
}
