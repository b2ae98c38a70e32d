import { View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';
import AppText from '../text/AppText';

/** `share` runs from 0 to 1. */
export default function Progress({ label, share }) {
  const { colors } = useLook();
  const percent = Math.round(100 * share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ gap: 8 }}
    >
      <AppText variant="note" tone="inkSoft">
        {label}
      </AppText>
      <View
        style={{ height: 10, borderRadius: RADII.pill, overflow: 'hidden', backgroundColor: colors.hairline }}
      >
        <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors.accentInk }} />
      </View>
    </View>
  );
}
