import Page from '../../components/layout/Page';

export default function DevicesScreen() {
  return <Page title="Devices" />;
}
