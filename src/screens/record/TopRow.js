import { View } from 'react-native';
import SquareButton from '../../components/controls/SquareButton';
import { changePrefs } from '../../services/prefs';
import { usePrefs } from '../../store/prefs';
import StatusPill from './StatusPill';

export default function TopRow({ onMusic }) {
  const { soundsOn } = usePrefs();
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: 8, pointerEvents: 'box-none' }}>
      <StatusPill />
      <SquareButton
        icon={soundsOn ? 'volume-high' : 'volume-mute-outline'}
        label={soundsOn ? 'Mute sounds' : 'Turn sounds on'}
        tone={soundsOn ? 'accentInk' : 'inkSoft'}
        onPress={() => changePrefs({ soundsOn: !soundsOn })}
      />
      <SquareButton icon="musical-notes" label="Music" onPress={onMusic} />
    </View>
  );
}
