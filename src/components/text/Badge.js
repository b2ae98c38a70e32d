import { View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';

/** `tone` is accent, ok, info, warn or danger. */
export default function Badge({ label, icon, tone = 'accent' }) {
  const { colors } = useLook();
  const ink = `${tone}Ink`;
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        maxWidth: '100%',
        gap: 5,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: RADII.badge,
        borderWidth: 1,
        borderColor: colors[ink],
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      {icon && <Icon name={icon} size={15} tone={ink} />}
      <AppText variant="note" tone={ink} style={{ fontFamily: 'Inter_700Bold' }}>
        {label}
      </AppText>
    </View>
  );
}
