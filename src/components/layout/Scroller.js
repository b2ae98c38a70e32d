import { Platform, ScrollView } from 'react-native';

// A browser scrolls from the keyboard only what can take the focus.
const focus = Platform.OS === 'web' ? { tabIndex: 0 } : null;

export default function Scroller(props) {
  return <ScrollView keyboardShouldPersistTaps="handled" {...focus} {...props} />;
}
