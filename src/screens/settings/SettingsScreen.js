import ListRow from '../../components/controls/ListRow';
import Card from '../../components/layout/Card';
import Page from '../../components/layout/Page';
import Section from '../../components/layout/Section';
import { hasStreetMap } from '../../components/map/StreetMap';
import AppText from '../../components/text/AppText';
import Notice from '../../components/text/Notice';
import { LAYOUT_CHOICES, MAP_STYLE_CHOICES, THEME_CHOICES, UNIT_CHOICES } from '../../config/prefs';
import { keepOutOfCloudBackup } from '../../services/backup';
import { startDemoTrip } from '../../services/recorder/controls';
import { usePrefs } from '../../store/prefs';
import { defineQuery, useDevices } from '../../store/queries';
import { BROWSER_LIMITS } from '../browserLimits';
import { useBackupState } from '../transfer/useBackupState';
import { PrefChoice, PrefSwitch } from './PrefControls';

const NO_STREET_MAP = 'This version has no street map, so routes are drawn on a plain grid in every style.';

function devicesDetail(devices) {
  const linked = devices.filter(({ monitorName }) => monitorName !== null).map(({ name }) => name);
  return linked.length === 0 ? 'Link a battery monitor' : `Battery monitor linked to ${linked.join(', ')}`;
}

const useIsOutOfCloud = defineQuery('isOutOfCloud', keepOutOfCloudBackup);

const CLOUD_REFUSED =
  'Your iPhone did not agree to leave your records out of iCloud backup, so they may be copied there. To stop that, turn this app off under iCloud Backup in the iPhone’s Settings.';

function PrivacyNote() {
  const { data: isOutOfCloud = true } = useIsOutOfCloud();
  return (
    <>
      {!isOutOfCloud && <Notice tone="warn" icon="cloud-outline" text={CLOUD_REFUSED} />}
      <AppText variant="note" tone="inkSoft">
        {isOutOfCloud
          ? 'There is no account, and cloud backup is off. Your records stay on this device, so an export file is your only backup.'
          : 'There is no account. An export file is your backup.'}{' '}
        On a phone, map tiles come from Apple or Google, who can see which area is shown.
      </AppText>
    </>
  );
}

function BackupRow({ onPress }) {
  const { lastBackupText, sinceBackupText } = useBackupState();
  return (
    <ListRow
      icon="swap-vertical-outline"
      title="Export and import"
      detail={[lastBackupText, sinceBackupText].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

export default function SettingsScreen({ navigation }) {
  const { soundsOn, handsFreeOn } = usePrefs();
  const { data: devices = [] } = useDevices();
  const open = (screen) => () => navigation.navigate(screen);
  async function showDemo() {
    // With a trip open this starts nothing, and Record shows why.
    await startDemoTrip();
    navigation.navigate('Record');
  }
  return (
    <Page title="Settings">
      <Section title="Riding">
        <Card isDivided>
          <ListRow
            icon="battery-charging-outline"
            title="Mobility devices and battery"
            detail={devicesDetail(devices)}
            onPress={open('DeviceSettings')}
          />
          <ListRow
            icon="volume-high-outline"
            title="Awareness sounds"
            detail={soundsOn ? 'On' : 'Off'}
            onPress={open('Sounds')}
          />
          <ListRow
            icon="musical-notes-outline"
            title="Music"
            detail="Play your own audio files"
            onPress={open('Music')}
          />
          <ListRow
            icon="mic-outline"
            title="Hands-free"
            detail={handsFreeOn ? 'On' : 'Off'}
            onPress={open('HandsFree')}
          />
          <ListRow
            icon="sparkles-outline"
            title="Demo ride"
            detail="A made-up ride that shows the figures and sounds"
            onPress={showDemo}
          />
          <PrefSwitch
            name="keepScreenOn"
            icon="sunny-outline"
            title="Keep screen on"
            detail="While a trip is open"
          />
        </Card>
        {BROWSER_LIMITS && <Notice icon="globe-outline" text={BROWSER_LIMITS} />}
      </Section>
      <Section title="Display">
        <Card>
          <PrefChoice name="units" label="Units" options={UNIT_CHOICES} />
          <PrefChoice name="theme" label="Theme" options={THEME_CHOICES} />
          <PrefChoice name="layout" label="Trip layout" options={LAYOUT_CHOICES} />
          <PrefChoice
            name="mapStyle"
            label="Map style"
            options={MAP_STYLE_CHOICES}
            hint={hasStreetMap ? null : NO_STREET_MAP}
          />
        </Card>
      </Section>
      <Section title="Your records">
        <Card isDivided>
          <BackupRow onPress={open('Transfer')} />
          <ListRow icon="help-buoy-outline" title="Report a problem" onPress={open('Troubleshooting')} />
          <ListRow icon="information-circle-outline" title="Disclaimer" onPress={open('Disclaimer')} />
        </Card>
        <PrivacyNote />
      </Section>
    </Page>
  );
}
