import Page from '../../components/layout/Page';

export default function DeviceSettingsScreen() {
  return <Page title="DeviceSettings" />;
}
