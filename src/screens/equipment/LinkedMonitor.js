import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import ListRow from '../../components/controls/ListRow';
import PillButton from '../../components/controls/PillButton';
import Card from '../../components/layout/Card';
import Section from '../../components/layout/Section';
import AppText from '../../components/text/AppText';
import Notice from '../../components/text/Notice';
import { useDialogs } from '../../context/DialogContext';
import { SCREEN_OFF_NOTE, ageText } from '../../logic/monitor/messages';
import { modelName, monitorDetail } from '../../logic/monitor/nearby';
import { unlinkMonitor } from '../../services/monitor/links';
import { monitorSource } from '../../services/monitor/source';
import LinkStatus from './LinkStatus';
import MonitorNotice from './MonitorNotice';
import Readings from './Readings';
import SetupGuide from './SetupGuide';
import StandInPanel from './StandInPanel';
import { useLinkedMonitor } from './useMonitors';

function messageOf(trial, monitor) {
  if (!trial) return null;
  const isSilent = trial.hasWaited && !monitor && !trial.reading;
  return trial.trouble ?? monitor?.problem ?? trial.problem ?? (isSilent ? 'nothingHeard' : null);
}

export default function LinkedMonitor({ device, link, nearby, onNewKey }) {
  const dialogs = useDialogs();
  const trial = useLinkedMonitor(link);
  const monitor = nearby.monitors.find(({ address }) => address === link.bleAddress);
  const message = messageOf(trial, monitor);
  const reading = message ? null : trial?.reading;

  async function unlink() {
    const text = `Its key is removed, and Record stops showing power for ${device.name}. Saved trips keep their figures.`;
    if (await dialogs.confirm({ title: `Unlink ${link.name}?`, text, action: 'Unlink monitor' })) {
      await unlinkMonitor(device.id);
    }
  }

  return (
    <>
      <Section title={`Linked to ${device.name}`}>
        <Card>
          <ListRow
            icon="bluetooth-outline"
            title={link.name}
            detail={monitor ? monitorDetail(monitor) : modelName(link.productId)}
          />
          {message && <MonitorNotice name={message} onNewKey={onNewKey} />}
          {!message && <LinkStatus monitor={reading ? trial.monitor : 'linked'} ageSec={trial?.ageSec} />}
          {reading && <Readings reading={reading} />}
          {message === 'nothingHeard' && (
            <AppText variant="note" tone="inkSoft">
              Last heard {ageText(differenceInSeconds(trial.t, trial.lastSeenAt))}
            </AppText>
          )}
        </Card>
        {!device.isActive && (
          <AppText variant="note" tone="inkSoft">
            Record shows these figures while {device.name} is the active device.
          </AppText>
        )}
      </Section>
      {monitorSource.standIn && <StandInPanel standIn={monitorSource.standIn} />}
      {!monitorSource.hearsInBackground && <Notice icon="sunny-outline" text={SCREEN_OFF_NOTE} />}
      <SetupGuide startsOpen={false} />
      <PillButton label="Unlink" icon="unlink-outline" kind="danger" onPress={unlink} />
    </>
  );
}
