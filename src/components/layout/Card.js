import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';

/** With `isDivided`, a hairline runs between its children. */
export default function Card({ isDivided = false, style, children, ...props }) {
  const { colors } = useLook();
  const divided = (child, i) => (
    <Fragment key={child.key}>
      {i > 0 && <View style={{ height: 1, backgroundColor: colors.hairline }} />}
      {child}
    </Fragment>
  );
  const surface = { borderColor: colors.hairline, backgroundColor: colors.card };
  return (
    <View style={[styles.card, isDivided && styles.divided, surface, style]} {...props}>
      <LinearGradient colors={[colors.card, colors.panel]} style={styles.sheen} />
      {isDivided ? Children.toArray(children).map(divided) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 16, borderWidth: 1, borderRadius: RADII.card },
  divided: { gap: 10, paddingVertical: 10 },
  sheen: { ...StyleSheet.absoluteFill, borderRadius: RADII.card - 1 },
});
