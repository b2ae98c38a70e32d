import { View } from 'react-native';
import AppText from '../text/AppText';

/** A titled part of a page. `action` is a small control beside the title. */
export default function Section({ title, action, children }) {
  return (
    <View style={{ gap: 10 }}>
      <View style={{ flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 }}>
        <AppText role="heading" aria-level={2} variant="eyebrow" tone="inkSoft">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
