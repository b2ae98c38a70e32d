import { Platform, ScrollView } from 'react-native';
import { useFieldInView } from './useFieldInView';

// A browser scrolls from the keyboard only what can take the focus.
const focus = Platform.OS === 'web' ? { tabIndex: 0 } : null;

export default function Scroller(props) {
  const fieldInView = useFieldInView();
  // Android and browsers reveal a field by themselves.
  const revealing = Platform.OS === 'ios' ? fieldInView : null;
  return <ScrollView keyboardShouldPersistTaps="handled" {...focus} {...revealing} {...props} />;
}
