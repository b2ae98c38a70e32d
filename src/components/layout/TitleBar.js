import { StyleSheet, View } from 'react-native';
import { PAGE_GUTTER } from '../../styles/tokens';
import SquareButton from '../controls/SquareButton';
import AppText from '../text/AppText';
import { useSize } from './useSize';

const LONG_FROM_LENGTH = 25;

/** `actions` are SquareButton props. */
export default function TitleBar({ title, onBack, actions = [], style }) {
  const [size, onLayout] = useSize();
  return (
    <View style={[styles.bar, style]}>
      {onBack && <SquareButton icon="arrow-back" label="Back" tone="ink" onPress={onBack} />}
      <View onLayout={onLayout} style={styles.title}>
        <AppText
          role="heading"
          aria-level={1}
          variant={title.length < LONG_FROM_LENGTH ? 'title' : 'longTitle'}
          room={size?.width}
          numberOfLines={3}
        >
          {title}
        </AppText>
      </View>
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
