import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PillButton from '../../src/components/controls/PillButton';
import { useDialogs } from '../../src/context/DialogContext';
import ExportButtons from '../../src/screens/transfer/ExportButtons';
import { exportTrips } from '../../src/services/transfer/exportTrips';
import { deleteTrips } from '../../src/services/trips';
import { countText } from '../../src/utils/words';
import MoveSheet from '../sheets/MoveSheet';

const FORMATS = [
  { format: 'csv', label: 'Export CSV' },
  { format: 'gpx', label: 'Export GPX' },
];

/** What can be done with one trip or many. `onChanged` follows a move or a deletion. */
export default function TripActions({ tripIds, folders, onChanged }) {
  const dialogs = useDialogs();
  const [isMoving, setIsMoving] = useState(false);
  const disabled = tripIds.length === 0;

  async function askAndDelete() {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${countText(tripIds.length, 'trip')}?`,
      text: 'Routes, readings and observations are deleted from this library too. Your phone and your export files are not changed.',
      action: 'Delete',
    });
    if (!isConfirmed) return;
    await deleteTrips(tripIds);
    onChanged();
  }

  return (
    <View style={styles.row}>
      <PillButton
        icon="folder-outline"
        label="Move to folder"
        disabled={disabled}
        onPress={() => setIsMoving(true)}
      />
      <View style={{ maxWidth: '100%' }}>
        <ExportButtons
          formats={FORMATS}
          disabled={disabled}
          onExport={(format, task) => exportTrips(format, tripIds, task)}
        />
      </View>
      <PillButton
        kind="danger"
        icon="trash-outline"
        label="Delete"
        disabled={disabled}
        onPress={askAndDelete}
      />
      {isMoving && (
        <MoveSheet
          tripIds={tripIds}
          folders={folders}
          onMoved={onChanged}
          onClose={() => setIsMoving(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 12 },
});
