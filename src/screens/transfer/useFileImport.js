import { useRef, useState } from 'react';
import { pickFiles } from '../../services/files/pick';
import { importFiles } from '../../services/transfer/importFiles';
import ImportQuestion from './ImportQuestion';
import { useFileTask } from './useFileTask';

/**
 * Imports given or picked files, and passes what `importFiles` gave to `onResults`. The screen renders `sheet`,
 * which shows the progress and asks the import's questions.
 */
export function useFileImport(onResults) {
  const { run, sheet: progressSheet } = useFileTask();
  const [questionSheet, setQuestionSheet] = useState(null);
  const askedCount = useRef(0);

  const ask = (question, cancel) =>
    new Promise((resolve) => {
      function onAnswer(answer) {
        setQuestionSheet(null);
        resolve(answer);
      }
      function onCancel() {
        cancel();
        onAnswer(false);
      }
      // Each question has a sheet of its own, so that a double tap cannot answer two.
      setQuestionSheet(<ImportQuestion key={askedCount.current++} {...{ question, onAnswer, onCancel }} />);
    });

  async function importAll(files) {
    if (files.length === 0) return;
    const job = (task) => importFiles(files, { ...task, ask: (question) => ask(question, task.cancel) });
    await onResults(await run('Importing', job));
  }

  // Phones know neither file type, and would grey the files out under any narrower filter.
  const pickAndImport = async () => importAll(await pickFiles({ multiple: true }));

  return { importAll, pickAndImport, sheet: questionSheet ?? progressSheet };
}
