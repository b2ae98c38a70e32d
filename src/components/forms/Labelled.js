import { Text, View } from 'react-native';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import { useAnnouncement } from '../text/useAnnouncement';

export default function Labelled({ label, hint, error, children, style }) {
  useAnnouncement(error && `${label}: ${error}`);
  // A unit in brackets keeps its case: Ah is not AH.
  const [name, aside] = label.split(/(?= \()/);
  return (
    <View style={[{ gap: 8 }, style]}>
      <AppText variant="eyebrow" tone="inkSoft">
        {name}
        {aside && <Text style={{ textTransform: 'none', letterSpacing: 0 }}>{aside}</Text>}
      </AppText>
      {children}
      {error ? (
        <View role="alert" style={{ flexDirection: 'row', gap: 6 }}>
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
