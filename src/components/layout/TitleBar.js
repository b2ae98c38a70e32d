import { StyleSheet, View } from 'react-native';
import { PAGE_GUTTER } from '../../styles/tokens';
import SquareButton from '../controls/SquareButton';
import AppText from '../text/AppText';

/** `actions` are SquareButton props. */
export default function TitleBar({ title, onBack, actions = [], style }) {
  return (
    <View style={[styles.bar, style]}>
      {onBack && <SquareButton icon="arrow-back" label="Back" tone="ink" onPress={onBack} />}
      <AppText role="heading" aria-level={1} variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {actions.map((action) => (
        <SquareButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 68,
    paddingHorizontal: PAGE_GUTTER,
    paddingVertical: 8,
  },
  title: { flex: 1 },
});
