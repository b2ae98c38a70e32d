import { StyleSheet, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';
import { useSize } from '../layout/useSize';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import Tappable from './Tappable';

/** A row of a card. With `onPress` it is a button, and ends in a chevron unless it has its own `trailing`. */
export default function ListRow({ icon, title, detail, trailing, children, style, onPress, ...props }) {
  const { colors, isCrowded, textScale } = useLook();
  const [size, onLayout] = useSize();
  const Row = onPress ? Tappable : View;
  return (
    <Row style={[styles.row, style]} {...(onPress && { onPress })} {...props}>
      {icon && !isCrowded && (
        <View style={[styles.tile, { backgroundColor: colors.accentTint }]}>
          <Icon name={icon} tone="accentInk" />
        </View>
      )}
      <View style={styles.words} onLayout={textScale > 1 ? onLayout : undefined}>
        <AppText variant="strong" room={size?.width}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="note" tone="inkSoft">
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={20} tone="inkSoft" />)}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52 },
  tile: { width: 42, height: 42, borderRadius: RADII.tile, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, gap: 2 },
});
