import Page from '../../components/layout/Page';

export default function BatteryEventScreen() {
  return <Page title="BatteryEvent" />;
}
