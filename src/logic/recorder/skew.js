import { CLOCK_SLACK_MS, SKEW_PROOF_MS } from '../../config/recording.js';

// Android may stamp fixes with the satellites' time, while taps carry the phone's, which can be minutes out.
// Late fixes catch up or fall further behind. Only two clocks that disagree keep the same lag.
export const createSkew = () => ({ shiftMs: 0, steadySince: null });

/** Takes the newest stamp of a delivery, and the time of its arrival. `shiftMs` is what to add to a stamp. */
export function learnSkew(skew, stampT, nowT) {
  const lagMs = nowT - stampT;
  if (Math.abs(lagMs - skew.shiftMs) <= CLOCK_SLACK_MS) return { ...skew, steadySince: null };
  const since = skew.steadySince;
  const isSteady = since !== null && Math.abs(lagMs - since.lagMs) < CLOCK_SLACK_MS / 2;
  if (!isSteady) return { ...skew, steadySince: { stampT, lagMs } };
  const isProven = stampT - since.stampT >= SKEW_PROOF_MS;
  return isProven ? { shiftMs: Math.min(lagMs, since.lagMs), steadySince: null } : skew;
}
