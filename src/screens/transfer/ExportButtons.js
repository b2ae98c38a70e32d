import ButtonRow from '../../components/controls/ButtonRow';
import PillButton from '../../components/controls/PillButton';
import { useFileTask } from './useFileTask';

/** A button for each of `formats`, `{ format, label, kind }`, which runs `onExport(format, task)` with progress. */
export default function ExportButtons({ formats, onExport, disabled }) {
  const { run, sheet } = useFileTask();
  return (
    <>
      <ButtonRow>
        {formats.map(({ format, ...button }) => (
          <PillButton
            key={format}
            icon="share-outline"
            disabled={disabled}
            onPress={() => run('Exporting', (task) => onExport(format, task))}
            {...button}
          />
        ))}
      </ButtonRow>
      {sheet}
    </>
  );
}
