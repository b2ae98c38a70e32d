import ListRow from '../../components/controls/ListRow';
import Card from '../../components/layout/Card';
import Page from '../../components/layout/Page';
import Section from '../../components/layout/Section';
import { hasStreetMap } from '../../components/map/StreetMap';
import AppText from '../../components/text/AppText';
import Notice from '../../components/text/Notice';
import { LAYOUT_CHOICES, MAP_STYLE_CHOICES, THEME_CHOICES, UNIT_CHOICES } from '../../config/prefs';
import { useDevices } from '../../store/devices';
import { usePrefs } from '../../store/prefs';
import { BROWSER_LIMITS } from '../browserLimits';
import PrefChoice from './PrefChoice';
import PrefSwitch from './PrefSwitch';

const NO_STREET_MAP = 'This version has no street map, so routes are drawn on a plain grid in every style.';

function devicesDetail(devices) {
  const linked = devices.filter(({ monitorName }) => monitorName !== null).map(({ name }) => name);
  return linked.length === 0 ? 'Link a battery monitor' : `Battery monitor linked to ${linked.join(', ')}`;
}

export default function SettingsScreen({ navigation }) {
  const { soundsOn, handsFreeOn } = usePrefs();
  const { data: devices = [] } = useDevices();
  const open = (screen) => () => navigation.navigate(screen);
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
          <ListRow
            icon="swap-vertical-outline"
            title="Export and import"
            detail="Back up, or move to a new phone"
            onPress={open('Transfer')}
          />
          <ListRow icon="information-circle-outline" title="Disclaimer" onPress={open('Disclaimer')} />
        </Card>
        <AppText variant="note" tone="inkSoft">
          There is no account, and cloud backup is off. Your records stay on this device, so an export file is
          your only backup. On a phone, map tiles come from Apple or Google, who can see which area is shown.
        </AppText>
      </Section>
    </Page>
  );
}
