import { useState } from 'react';
import PillButton from '../../components/controls/PillButton';
import Card from '../../components/layout/Card';
import AppText from '../../components/text/AppText';
import { ResultNotices } from './ImportResults';
import { useFileImport } from './useFileImport';

export default function ImportCard() {
  const [results, setResults] = useState([]);
  const { pickAndImport, sheet } = useFileImport(setResults);

  function importMore() {
    setResults([]);
    return pickAndImport();
  }

  return (
    <>
      <Card>
        <AppText tone="inkSoft">
          Add what is in an export file or a GPX file. If it differs from what is here, you choose which to
          keep.
        </AppText>
        <PillButton icon="download-outline" label="Import files" onPress={importMore} />
      </Card>
      <ResultNotices results={results} />
      {sheet}
    </>
  );
}
