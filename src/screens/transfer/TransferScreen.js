import Page from '../../components/layout/Page';

export default function TransferScreen() {
  return <Page title="Transfer" />;
}
