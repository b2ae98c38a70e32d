import { useState } from 'react';
import PillButton from '../../src/components/controls/PillButton';
import Sheet from '../../src/components/layout/Sheet';
import ImportResults from '../../src/screens/transfer/ImportResults';
import { useFileTask } from '../../src/screens/transfer/useFileTask';
import { pickFiles } from '../../src/services/files/pick';
import { importFiles } from '../../src/services/transfer/importFiles';
import { useWindowEvent } from '../useWindowEvent';

function ResultsSheet({ results, onClose }) {
  const importedCount = results.filter(({ isImported }) => isImported).length;
  const title = importedCount === 0 ? 'Nothing was imported' : 'Import finished';
  return (
    <Sheet title={title} onClose={onClose} footer={<PillButton kind="gold" label="Done" onPress={onClose} />}>
      <ImportResults results={results} />
    </Sheet>
  );
}

/** Imports by picker, by Ctrl+O or from a drop. The caller renders `sheets`: the progress, then the results. */
export function useImport(onImported) {
  const { run, sheet: progressSheet } = useFileTask();
  const [results, setResults] = useState([]);

  async function importAll(files) {
    if (files.length === 0) return;
    const added = await run('Importing', (task) => importFiles(files, task));
    setResults((unread) => [...unread, ...added]);
    if (added.some(({ isImported }) => isImported)) onImported();
  }

  const pickAndImport = async () => importAll(await pickFiles({ multiple: true }));

  useWindowEvent('keydown', (event) => {
    if (event.key !== 'o' || !(event.ctrlKey || event.metaKey)) return;
    event.preventDefault();
    pickAndImport();
  });

  const resultsSheet = results.length > 0 && (
    <ResultsSheet results={results} onClose={() => setResults([])} />
  );
  return { pickAndImport, importAll, sheets: progressSheet ?? resultsSheet };
}
