import { StyleSheet, View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import SwitchRow from '../../components/controls/SwitchRow';
import { useLook } from '../../context/LookContext';
import { SOUNDS } from '../../logic/sounds/catalogue';
import { previewSound } from '../../services/audio/sounds';
import { changePrefs } from '../../services/prefs';
import { usePrefs } from '../../store/prefs';

const PREVIEW_WIDTH = 124;

/** One kind of sound: its switch, and a button to hear each of its sounds. */
export default function SoundKind({ previews, ...row }) {
  const { textScale } = useLook();
  const sounds = Object.keys(previews);
  const { pref } = SOUNDS[sounds[0]];
  return (
    <View style={styles.kind}>
      <SwitchRow {...row} value={usePrefs()[pref]} onChange={(isOn) => changePrefs({ [pref]: isOn })} />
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
