import Card from '../../components/layout/Card';
import Progress from '../../components/layout/Progress';
import AppText from '../../components/text/AppText';
import Badge from '../../components/text/Badge';
import { FRAMES_TO_JUDGE_KEY } from '../../config/monitor';
import LinkStatus from './LinkStatus';
import MonitorNotice from './MonitorNotice';
import Readings from './Readings';

function Outcome({ monitor, hasKey, trial }) {
  if (!monitor || !hasKey) {
    return (
      <AppText tone="inkSoft">{monitor ? 'Enter the key' : 'Choose a monitor'} to see its readings.</AppText>
    );
  }
  if (!trial?.reading) {
    const count = trial?.goodFrames ?? 0;
    const label = `Checking the key: ${count} of ${FRAMES_TO_JUDGE_KEY} good readings`;
    return <Progress label={label} share={count / FRAMES_TO_JUDGE_KEY} />;
  }
  return (
    <>
      {trial.canLink ? (
        <Badge label="The key matches" icon="checkmark-circle" tone="ok" />
      ) : (
        <LinkStatus monitor={trial.monitor} ageSec={trial.ageSec} />
      )}
      <Readings reading={trial.reading} />
    </>
  );
}

export default function TestReadings({ monitor, hasKey, trial }) {
  const problem = monitor?.problem ?? (trial?.problem === 'key' ? 'wrongKey' : null);
  if (problem) return <MonitorNotice name={problem} />;
  return (
    <Card>
      <Outcome monitor={monitor} hasKey={hasKey} trial={trial} />
    </Card>
  );
}
