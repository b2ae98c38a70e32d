import Page from '../../components/layout/Page';

export default function RecordScreen() {
  return <Page title="Record" />;
}
