import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import PillButton from '../../components/controls/PillButton';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import Section from '../../components/layout/Section';
import AppText from '../../components/text/AppText';
import Notice from '../../components/text/Notice';
import { useDialogs } from '../../context/DialogContext';
import { keyFormSchema, keySchema } from '../../logic/monitor/key';
import { monitorName } from '../../logic/monitor/nearby';
import { linkMonitor, moveMonitor } from '../../services/monitor/links';
import { monitorSource } from '../../services/monitor/source';
import KeyField from './KeyField';
import NearbyMonitors from './NearbyMonitors';
import SetupGuide from './SetupGuide';
import StandInPanel from './StandInPanel';
import TestReadings from './TestReadings';
import { useKeyTrial } from './useMonitors';

/** `oldLink` is set when the rider is entering a linked monitor's key again. */
export default function MonitorSetup({ device, oldLink, otherLinks, nearby, onCancel }) {
  const dialogs = useDialogs();
  const form = useCheckedForm(keyFormSchema, { key: '' }, { mode: 'onChange' });
  const typedKey = useWatch({ control: form.control, name: 'key' });
  const keyHex = keySchema.safeParse(typedKey).data;
  const fillKey = (text) => form.setValue('key', text, { shouldValidate: true });
  useLeaveGuard(typedKey !== '');

  const [address, setAddress] = useState(oldLink?.bleAddress ?? null);
  if (address === null && nearby.monitors.length === 1) setAddress(nearby.monitors[0].address);
  const monitor = nearby.monitors.find((candidate) => candidate.address === address);
  const trial = useKeyTrial(address, keyHex);
  const canLink = Boolean(monitor && trial?.canLink);
  const owner = monitor && otherLinks.find(({ bleAddress }) => bleAddress === address);

  async function link() {
    const named = { ...monitor, name: monitorName(monitor) };
    const question = owner && {
      title: `Move it to ${device.name}?`,
      text: `${owner.deviceName} will have no monitor. Its saved trips keep their figures.`,
      action: 'Move monitor',
      kind: 'gold',
    };
    if (question && !(await dialogs.confirm(question))) return;
    await (canLink ? linkMonitor(device.id, named, keyHex) : moveMonitor(owner.deviceId, device.id, named));
  }

  return (
    <>
      <AppText tone="inkSoft">
        A battery monitor shows what {device.name} draws and what each trip uses. Trips record without one.
      </AppText>
      <Section title="Monitors in range">
        <NearbyMonitors nearby={nearby} address={address} onChoose={setAddress} />
        {owner && (
          <Notice
            title={`This monitor is linked to ${owner.deviceName}`}
            text="A monitor measures one battery. Moving it here keeps its key."
            actions={[{ label: 'Move it here', icon: 'swap-horizontal', onPress: link }]}
          />
        )}
      </Section>
      <SetupGuide startsOpen={!oldLink && !monitorSource.standIn} />
      {monitorSource.standIn && <StandInPanel standIn={monitorSource.standIn} onUseKey={fillKey} />}
      <KeyField form={form} onFill={fillKey} />
      <Section title="Test readings">
        <TestReadings monitor={monitor} hasKey={Boolean(keyHex)} trial={trial} />
      </Section>
      <PillButton label="Link" icon="link-outline" kind="gold" isMain disabled={!canLink} onPress={link} />
      {oldLink && <PillButton label="Cancel" onPress={onCancel} />}
    </>
  );
}
