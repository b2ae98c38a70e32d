import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import PillButton from '../../components/controls/PillButton';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import Section from '../../components/layout/Section';
import AppText from '../../components/text/AppText';
import { keyFormSchema, keySchema } from '../../logic/monitor/key';
import { monitorName } from '../../logic/monitor/nearby';
import { linkMonitor } from '../../services/monitor/links';
import { monitorSource } from '../../services/monitor/source';
import KeyField from './KeyField';
import NearbyMonitors from './NearbyMonitors';
import SetupGuide from './SetupGuide';
import StandInPanel from './StandInPanel';
import TestReadings from './TestReadings';
import { useKeyTrial } from './useMonitors';

/** `oldLink` is set when the rider is entering a linked monitor's key again. */
export default function MonitorSetup({ device, oldLink, nearby, onCancel }) {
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
  const link = () => linkMonitor(device.id, { ...monitor, name: monitorName(monitor) }, keyHex);

  return (
    <>
      <AppText tone="inkSoft">
        A battery monitor shows what {device.name} draws and what each trip uses. Trips record without one.
      </AppText>
      <Section title="Monitors in range">
        <NearbyMonitors nearby={nearby} address={address} onChoose={setAddress} />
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
