import { StyleSheet, View } from 'react-native';
import ListRow from '../../components/controls/ListRow';
import SquareButton from '../../components/controls/SquareButton';
import { useDialogs } from '../../context/DialogContext';
import { deleteTrack } from '../../services/music/library';
import { playTrack } from '../../services/music/playback';
import { useMusic } from '../../store/music';
import { durationFigure } from '../../utils/units';

export default function TrackRow({ track }) {
  const dialogs = useDialogs();
  const isCurrent = useMusic('track')?.id === track.id;
  const isPlaying = useMusic('isPlaying');
  const duration = durationFigure(track.durationSec || null).value;

  async function askToDelete() {
    const text = `The app’s copy of “${track.title}” will be removed. Your original file is not touched.`;
    if (await dialogs.confirm({ title: 'Delete this track?', text, action: 'Delete' }))
      await deleteTrack(track.id);
  }

  return (
    <View style={styles.row}>
      <ListRow
        icon={isCurrent ? 'volume-high' : 'musical-note-outline'}
        title={track.title}
        detail={isCurrent ? `${isPlaying ? 'Playing' : 'Paused'} · ${duration}` : duration}
        trailing={false}
        onPress={() => playTrack(track)}
        style={styles.track}
      />
      <SquareButton
        icon="trash-outline"
        tone="inkSoft"
        label={`Delete ${track.title}`}
        onPress={askToDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  track: { flex: 1 },
});
