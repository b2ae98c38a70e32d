import ButtonRow from '../../components/controls/ButtonRow';
import PillButton from '../../components/controls/PillButton';
import { useDialogs } from '../../context/DialogContext';
import { exportTrips } from '../../services/transfer/exportTrips';
import { useFileTask } from './useFileTask';

/**
 * A button for each of `formats`, `{ format, label, kind }`, which runs `onExport(format, task)` with progress.
 * `onExported` follows if that was neither cancelled nor failed.
 */
export default function ExportButtons({ formats, onExport, onExported, disabled }) {
  const { run, sheet } = useFileTask();
  const dialogs = useDialogs();

  async function exportAs(format) {
    const outcome = await run('Exporting', (task) => onExport(format, task));
    if (outcome?.remark) await dialogs.tell({ title: 'Exported', text: outcome.remark });
    if (outcome) await onExported?.();
  }

  return (
    <>
      <ButtonRow>
        {formats.map(({ format, ...button }) => (
          <PillButton
            key={format}
            icon="share-outline"
            disabled={disabled}
            onPress={() => exportAs(format)}
            {...button}
          />
        ))}
      </ButtonRow>
      {sheet}
    </>
  );
}

const FORMATS = [
  { format: 'export', label: 'Export file' },
  { format: 'gpx', label: 'Export GPX' },
];

export function TripExportButtons({ tripId }) {
  return <ExportButtons formats={FORMATS} onExport={(format, task) => exportTrips(format, [tripId], task)} />;
}
