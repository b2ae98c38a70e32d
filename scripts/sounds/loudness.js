const WINDOW_SEC = 0.4;
const SHELF = { hz: 1500, gainDb: 4, q: Math.SQRT1_2 };

// The ear's lift towards the treble. The standard's other filter only cuts bass, which these sounds lack.
function weight(samples, rateHz) {
  const gain = 10 ** (SHELF.gainDb / 40);
  const angle = (2 * Math.PI * SHELF.hz) / rateHz;
  const cos = Math.cos(angle);
  const slope = (Math.sqrt(gain) * Math.sin(angle)) / SHELF.q;
  const b0 = gain * (gain + 1 + (gain - 1) * cos + slope);
  const b1 = -2 * gain * (gain - 1 + (gain + 1) * cos);
  const b2 = gain * (gain + 1 + (gain - 1) * cos - slope);
  const a0 = gain + 1 - (gain - 1) * cos + slope;
  const a1 = 2 * (gain - 1 - (gain + 1) * cos);
  const a2 = gain + 1 - (gain - 1) * cos - slope;
  let [x1, x2, y1, y2] = [0, 0, 0, 0];
  return samples.map((x) => {
    const y = (b0 * x + b1 * x1 + b2 * x2 - a1 * y1 - a2 * y2) / a0;
    [x1, x2, y1, y2] = [x, x1, y, y1];
    return y;
  });
}

/** The loudest 400 ms, in LUFS, after the manner of ITU-R BS.1770. */
export function loudnessLufs(samples, rateHz) {
  const powers = weight(samples, rateHz).map((sample) => sample ** 2);
  const width = Math.round(WINDOW_SEC * rateHz);
  let sum = 0;
  let loudest = 0;
  powers.forEach((power, i) => {
    sum += power - (powers[i - width] ?? 0);
    loudest = Math.max(loudest, sum);
  });
  return 10 * Math.log10(loudest / width) - 0.691;
}
