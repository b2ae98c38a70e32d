import { useState } from 'react';
import PillButton from '../../components/controls/PillButton';
import { listDevices } from '../../services/devices';
import { hasImported, ResultsSheet } from './ImportResults';
import { useFileImport } from './useFileImport';

/** For a new phone. `onRestored` follows once the rider has read the result, if it leaves them with a device. */
export default function RestoreButton({ onRestored }) {
  const [results, setResults] = useState(null);
  const { pickAndImport, sheet } = useFileImport(setResults);

  async function close() {
    setResults(null);
    if (hasImported(results) && (await listDevices()).length > 0) await onRestored();
  }

  return (
    <>
      <PillButton icon="download-outline" label="Restore a backup" onPress={pickAndImport} />
      {sheet ?? (results && <ResultsSheet results={results} onClose={close} />)}
    </>
  );
}
