import { View } from 'react-native';
import AppText from '../text/AppText';
import Icon from '../text/Icon';

export default function Labelled({ label, hint, error, children, style }) {
  return (
    <View style={[{ gap: 8 }, style]}>
      <AppText variant="eyebrow" tone="inkSoft">
        {label}
      </AppText>
      {children}
      {error ? (
        <View role="alert" accessibilityLiveRegion="polite" style={{ flexDirection: 'row', gap: 6 }}>
          <Icon name="alert-circle" size={18} tone="dangerInk" />
          <AppText variant="note" tone="dangerInk">
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="note" tone="inkSoft">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
