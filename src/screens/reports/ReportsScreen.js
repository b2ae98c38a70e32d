import Page from '../../components/layout/Page';

export default function ReportsScreen() {
  return <Page title="Reports" />;
}
