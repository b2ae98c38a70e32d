import { StyleSheet, View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import { useLook } from '../../context/LookContext';
import { SOUND_KINDS, SOUNDS } from '../../logic/sounds/catalogue';
import { previewSound } from '../../services/audio/sounds';
import { PrefSwitch } from '../settings/PrefControls';

const PREVIEW_WIDTH = 124;

/** One kind of sound: its switch, and a button to hear each of its sounds. */
export default function SoundKind({ pref }) {
  const { textScale } = useLook();
  const { icon, title, detail, sounds } = SOUND_KINDS[pref];
  return (
    <View style={styles.kind}>
      <PrefSwitch name={pref} {...{ icon, title, detail }} />
      <View style={styles.previews}>
        {Object.keys(sounds).map((sound) => (
          <PillButton
            key={sound}
            icon="volume-medium-outline"
            label={SOUNDS[sound].label}
            aria-label={`${SOUNDS[sound].label}: hear ${title}`}
            onPress={() => previewSound(sound)}
            style={{ flexGrow: 1, flexBasis: PREVIEW_WIDTH * textScale }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  kind: { gap: 10, paddingBottom: 6 },
  previews: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
