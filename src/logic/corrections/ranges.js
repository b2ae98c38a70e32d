// A range is `{ from, to }`. A list of ranges is in order, and no two of them touch.

export const lengthOf = (ranges) => ranges.reduce((sum, { from, to }) => sum + to - from, 0);

export const holds = (ranges, value) => ranges.some(({ from, to }) => value >= from && value <= to);

/** Any ranges as a list. Those no more than `slack` apart become one. */
export function joined(ranges, slack = 0) {
  const list = [];
  for (const { from, to } of ranges
    .filter((range) => range.from < range.to)
    .sort((a, b) => a.from - b.from)) {
    const last = list.at(-1);
    if (last && from - last.to <= slack) last.to = Math.max(last.to, to);
    else list.push({ from, to });
  }
  return list;
}

export function without(ranges, removed) {
  return ranges.flatMap(({ from, to }) => {
    const cuts = removed.filter((cut) => cut.to > from && cut.from < to);
    const starts = [from, ...cuts.map((cut) => cut.to)];
    return starts
      .map((start, i) => ({ from: start, to: cuts[i]?.from ?? to }))
      .filter((piece) => piece.from < piece.to);
  });
}

export const between = (ranges) => ranges.slice(1).map(({ from }, i) => ({ from: ranges[i].to, to: from }));

export const asTimes = (ranges) => ranges.map(({ from, to }) => ({ fromT: from, toT: to }));

export const fromTimes = (times) => joined(times.map(({ fromT, toT }) => ({ from: fromT, to: toT })));
