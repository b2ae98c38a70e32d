import { StyleSheet, View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import { useFileTask } from './useFileTask';

/** A button for each of `formats`, `{ format, label, kind }`, which runs `onExport(format, task)` with progress. */
export default function ExportButtons({ formats, onExport, disabled }) {
  const { run, sheet } = useFileTask();
  return (
    <View style={styles.row}>
      {formats.map(({ format, ...button }) => (
        <PillButton
          key={format}
          icon="share-outline"
          disabled={disabled}
          style={styles.button}
          onPress={() => run('Exporting', (task) => onExport(format, task))}
          {...button}
        />
      ))}
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
