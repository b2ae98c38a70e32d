import { StyleSheet, View } from 'react-native';
import SquareButton from '../../src/components/controls/SquareButton';
import AppText from '../../src/components/text/AppText';

/** `page` counts from 0. */
export default function Pager({ page, pageCount, onChange }) {
  const last = pageCount - 1;
  const buttonTo = (target, icon, label) => (
    <SquareButton
      {...{ icon, label }}
      disabled={target === page || target < 0 || target > last}
      onPress={() => onChange(target)}
      repeats
    />
  );
  return (
    <View style={styles.row}>
      {buttonTo(0, 'play-skip-back-outline', 'First page')}
      {buttonTo(page - 1, 'chevron-back', 'Previous page')}
      <AppText tone="inkSoft" aria-live="polite" style={styles.place}>
        Page {page + 1} of {pageCount}
      </AppText>
      {buttonTo(page + 1, 'chevron-forward', 'Next page')}
      {buttonTo(last, 'play-skip-forward-outline', 'Last page')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
  place: { minWidth: 130, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
