import { Platform, View } from 'react-native';
import Badge from '../../components/text/Badge';

const TONES = { info: 'info', warning: 'warn', success: 'ok' };

// On a phone the sound service announces each cue itself.
const liveRegion = Platform.OS === 'web' ? { 'aria-live': 'polite' } : null;

/** What a sound meant, for a rider who did not hear it. */
export default function CueToast({ cue }) {
  return (
    <View style={{ pointerEvents: 'none' }} {...liveRegion}>
      {cue && <Badge isLarge icon={cue.icon} label={cue.text} tone={TONES[cue.tone]} />}
    </View>
  );
}
