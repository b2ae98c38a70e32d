import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH } from '../../styles/tokens';

/** Buttons side by side, which stack when their words no longer fit. */
export default function ButtonRow({ isMain = false, children }) {
  return (
    <View style={[styles.row, isMain && { gap: TOUCH.mainGap }]}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { flexGrow: 1, flexShrink: 1 },
});
