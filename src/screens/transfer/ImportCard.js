import { useState } from 'react';
import PillButton from '../../components/controls/PillButton';
import Card from '../../components/layout/Card';
import AppText from '../../components/text/AppText';
import { pickFiles } from '../../services/files/pick';
import { importFiles } from '../../services/transfer/importFiles';
import ImportResults from './ImportResults';
import { useFileTask } from './useFileTask';

export default function ImportCard() {
  const { run, sheet } = useFileTask();
  const [results, setResults] = useState([]);

  async function pickAndImport() {
    // Phones know neither file type, and would grey the files out under any narrower filter.
    const files = await pickFiles({ multiple: true });
    if (files.length === 0) return;
    setResults([]);
    setResults(await run('Importing', (task) => importFiles(files, task)));
  }

  return (
    <Card>
      <AppText tone="inkSoft">
        Add what is in an export file or a GPX file. Nothing already here is changed.
      </AppText>
      <PillButton icon="download-outline" label="Import files" onPress={pickAndImport} />
      <ImportResults results={results} />
      {sheet}
    </Card>
  );
}
