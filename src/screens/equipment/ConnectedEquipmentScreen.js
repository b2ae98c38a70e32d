import Page from '../../components/layout/Page';

export default function ConnectedEquipmentScreen() {
  return <Page title="ConnectedEquipment" />;
}
