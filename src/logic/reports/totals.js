const knownValues = (records, field) =>
  records.map((record) => record[field]).filter((value) => value !== null);

const combine = (pair) => (records, field) => {
  const values = knownValues(records, field);
  return values.length > 0 ? values.reduce(pair) : null;
};

// Each is null, not 0, where nothing was measured.
export const sumOf = combine((a, b) => a + b);
export const lowestOf = combine((a, b) => Math.min(a, b));
export const largestOf = combine((a, b) => (Math.abs(b) > Math.abs(a) ? b : a));

export const total = (label, figure) => ({ label, ...figure });
