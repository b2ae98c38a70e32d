import { useState } from 'react';
import PillButton from '../../components/controls/PillButton';
import Progress from '../../components/layout/Progress';
import Sheet from '../../components/layout/Sheet';
import AppText from '../../components/text/AppText';

// Most exports are over before this, and a sheet that only flashes is worse than none.
const SHOW_AFTER_MS = 300;

function ProgressSheet({ title, name, fraction, onCancel }) {
  return (
    <Sheet title={title} onClose={onCancel} footer={<PillButton label="Cancel" onPress={onCancel} />}>
      <Progress
        label={[name, `${Math.floor(100 * fraction)}%`].filter(Boolean).join(' · ')}
        share={fraction}
      />
      <AppText variant="note" tone="inkSoft">
        Keep the app open until this has finished.
      </AppText>
    </Sheet>
  );
}

/**
 * `run(title, job)` calls `job({ onProgress, signal, cancel })` and gives its result, while `sheet`, which the screen
 * renders, shows the progress and Cancel. A cancelled job is not a failure.
 */
export function useFileTask() {
  const [shown, setShown] = useState(null);
  const [progress, setProgress] = useState({ fraction: 0 });

  async function run(title, job) {
    const controller = new AbortController();
    setProgress({ fraction: 0 });
    const cancel = () => controller.abort();
    const timer = setTimeout(() => setShown({ title, onCancel: cancel }), SHOW_AFTER_MS);
    try {
      return await job({ onProgress: setProgress, signal: controller.signal, cancel });
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      clearTimeout(timer);
      setShown(null);
    }
  }

  return { run, sheet: shown && <ProgressSheet {...shown} {...progress} /> };
}
