import { View } from 'react-native';
import Tappable from '../../src/components/controls/Tappable';
import AppText from '../../src/components/text/AppText';
import Icon from '../../src/components/text/Icon';
import { cellStyle } from './columns';

const ARROWS = { ascending: 'arrow-up', descending: 'arrow-down' };

export default function ColumnHeading({ column, sort, onSort }) {
  const { label, sorts, isNumber } = column;
  const direction = sorts?.[sort];
  const tone = direction ? 'accentInk' : 'inkSoft';
  const words = (
    <AppText variant="eyebrow" tone={tone} numberOfLines={1}>
      {label}
    </AppText>
  );
  return (
    <View role="columnheader" aria-sort={direction} style={cellStyle(column)}>
      {sorts ? (
        <Tappable
          aria-label={`Sort by ${label.toLowerCase()}`}
          onPress={() => onSort(Object.keys(sorts).find((order) => order !== sort))}
          style={{
            flexDirection: isNumber ? 'row-reverse' : 'row',
            alignItems: 'center',
            gap: 4,
            outlineOffset: -2,
          }}
        >
          {words}
          <Icon name={ARROWS[direction] ?? 'swap-vertical'} size={14} tone={tone} />
        </Tappable>
      ) : (
        words
      )}
    </View>
  );
}
