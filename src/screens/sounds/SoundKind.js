import { StyleSheet, View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import { useLook } from '../../context/LookContext';
import { SOUNDS } from '../../logic/sounds/catalogue';
import { previewSound } from '../../services/audio/sounds';
import PrefSwitch from '../settings/PrefSwitch';

const PREVIEW_WIDTH = 124;

/** One kind of sound: its switch, and a button to hear each of its sounds. */
export default function SoundKind({ previews, ...row }) {
  const { textScale } = useLook();
  const sounds = Object.keys(previews);
  return (
    <View style={styles.kind}>
      <PrefSwitch name={SOUNDS[sounds[0]].pref} {...row} />
      <View style={styles.previews}>
        {sounds.map((sound) => (
          <PillButton
            key={sound}
            icon="volume-medium-outline"
            label={previews[sound]}
            aria-label={`${previews[sound]}: hear ${row.title}`}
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
