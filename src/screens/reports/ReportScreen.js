import Page from '../../components/layout/Page';

export default function ReportScreen() {
  return <Page title="Report" />;
}
