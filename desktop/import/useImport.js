import { useState } from 'react';
import { hasImported, ResultsSheet } from '../../src/screens/transfer/ImportResults';
import { useFileImport } from '../../src/screens/transfer/useFileImport';
import { useWindowEvent } from '../useWindowEvent';

/** Imports by picker, by Ctrl+O or from a drop. The caller renders `sheets`: the progress, then the results. */
export function useImport(onImported) {
  const [results, setResults] = useState([]);
  const { pickAndImport, importAll, sheet } = useFileImport((added) => {
    setResults((unread) => [...unread, ...added]);
    if (hasImported(added)) onImported();
  });

  useWindowEvent('keydown', (event) => {
    if (event.key !== 'o' || !(event.ctrlKey || event.metaKey)) return;
    event.preventDefault();
    pickAndImport();
  });

  const resultsSheet = results.length > 0 && (
    <ResultsSheet results={results} onClose={() => setResults([])} />
  );
  return { pickAndImport, importAll, sheets: sheet ?? resultsSheet };
}
