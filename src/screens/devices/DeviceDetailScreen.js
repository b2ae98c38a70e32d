import Page from '../../components/layout/Page';

export default function DeviceDetailScreen() {
  return <Page title="DeviceDetail" />;
}
