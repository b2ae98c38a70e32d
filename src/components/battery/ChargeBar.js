import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RANGE_RESERVE_PCT } from '../../config/monitor';
import { useLook } from '../../context/LookContext';

const HEIGHT = 14;
const STRIPE_PX = 7;
const WIDEST_RESERVE_PX = 280;

const STRIPES = Array.from(
  { length: WIDEST_RESERVE_PX / STRIPE_PX },
  (_, i) => `M${i * STRIPE_PX} -1l${-HEIGHT - 2} ${HEIGHT + 2}`,
).join('');

/** The charge as a bar. The reserve is striped, and a notch shows what the way back would leave. */
function ChargeBar({ socPct, wayBackPct, tone }) {
  const { colors } = useLook();
  const notchAt = (pct) => (
    <View style={[styles.notch, { left: `${pct}%`, backgroundColor: colors.panel }]} />
  );
  const isKnown = socPct !== null;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.well, borderColor: colors.outline }]}>
      {isKnown && <View style={[styles.part, { width: `${socPct}%`, backgroundColor: colors[tone] }]} />}
      <View style={[styles.part, { width: `${RANGE_RESERVE_PCT}%` }]}>
        <Svg width={WIDEST_RESERVE_PX} height={HEIGHT}>
          <Path d={STRIPES} stroke={colors.panel} strokeWidth={2.5} />
        </Svg>
      </View>
      {notchAt(RANGE_RESERVE_PCT)}
      {isKnown && wayBackPct > 0 && wayBackPct < socPct && notchAt(socPct - wayBackPct)}
    </View>
  );
}

export default memo(ChargeBar);

const styles = StyleSheet.create({
  bar: { height: HEIGHT + 2, borderWidth: 1, borderRadius: HEIGHT, overflow: 'hidden' },
  part: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  notch: { position: 'absolute', top: 0, bottom: 0, width: 3 },
});
