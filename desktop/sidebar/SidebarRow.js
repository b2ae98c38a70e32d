import { StyleSheet } from 'react-native';
import Tappable from '../../src/components/controls/Tappable';
import AppText from '../../src/components/text/AppText';
import Icon from '../../src/components/text/Icon';
import { useLook } from '../../src/context/LookContext';
import { RADII } from '../../src/styles/tokens';
import { countText, numberText } from '../../src/utils/words';

export default function SidebarRow({ name, icon, tripCount, isCurrent = false, onPress }) {
  const { colors } = useLook();
  const hasCount = tripCount !== undefined;
  return (
    <Tappable
      aria-label={hasCount ? `${name}, ${countText(tripCount, 'trip')}` : name}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={[styles.row, isCurrent && { backgroundColor: colors.accentTint }]}
    >
      <Icon
        name={isCurrent ? icon : `${icon}-outline`}
        size={20}
        tone={isCurrent ? 'accentInk' : 'inkSoft'}
      />
      <AppText variant="strong" tone={isCurrent ? 'accentInk' : 'ink'} numberOfLines={2} style={{ flex: 1 }}>
        {name}
      </AppText>
      {hasCount && (
        <AppText variant="note" tone="inkSoft">
          {numberText(tripCount)}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.tile,
  },
});
