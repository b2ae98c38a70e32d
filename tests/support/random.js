/** Seeded random numbers (Mulberry32), and the kinds of noise that the ride simulator needs. */
export function createRandom(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  function uniform() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }
  const normal = () => Math.sqrt(-2 * Math.log(1 - uniform())) * Math.cos(2 * Math.PI * uniform());
  const between = (low, high) => low + (high - low) * uniform();

  /** An error of size `sd` that forgets itself over `memorySec`, blurred over `blurSec` as a receiver does. */
  function wander(sd, memorySec, blurSec = 0) {
    let raw = sd * normal();
    let blurred = raw;
    return (sec) => {
      const keep = Math.exp(-sec / memorySec);
      raw = keep * raw + sd * Math.sqrt(1 - keep ** 2) * normal();
      blurred += ((raw - blurred) * sec) / (sec + blurSec);
      return blurred;
    };
  }
  return { uniform, normal, between, wander };
}
