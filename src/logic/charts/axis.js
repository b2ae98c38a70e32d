function roundStep(atLeast) {
  const power = 10 ** Math.floor(Math.log10(atLeast));
  return [1, 2, 5, 10].find((multiple) => multiple * power >= atLeast) * power;
}

function ticksBetween(first, last, step) {
  const decimals = Math.max(0, -Math.floor(Math.log10(step)));
  return Array.from({ length: last - first + 1 }, (_, i) => {
    const value = (first + i) * step;
    return { value, label: value.toFixed(decimals).replace('-', '−') };
  });
}

/** An axis `{ from, to, ticks }` that is widened to round numbers, in about `count` steps. */
export function axisAround(low, high, count) {
  const step = roundStep((high - low) / count);
  const ticks = ticksBetween(Math.floor(low / step), Math.ceil(high / step), step);
  return { from: ticks[0].value, to: ticks.at(-1).value, ticks };
}

/** An axis from 0 to exactly `to`, in at most `count` round steps. */
export function axisUpTo(to, count) {
  const step = roundStep(to / count);
  return { from: 0, to, ticks: ticksBetween(0, Math.floor(to / step), step) };
}
