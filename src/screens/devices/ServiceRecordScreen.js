import Page from '../../components/layout/Page';

export default function ServiceRecordScreen() {
  return <Page title="ServiceRecord" />;
}
