// Numeric, so that "Ride 2" comes before "Ride 10". Unlike SQLite's own order, it puts "École" before "Zoo".
const order = new Intl.Collator('en', { numeric: true });
const likeness = new Intl.Collator('en', { sensitivity: 'accent' });

export const compareNames = (a, b) => order.compare(a, b);

/** Capitals do not tell two names apart. */
export const isSameName = (a, b) => likeness.compare(a, b) === 0;
