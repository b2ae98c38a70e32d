import Page from '../../components/layout/Page';

export default function DeviceFormScreen() {
  return <Page title="DeviceForm" />;
}
