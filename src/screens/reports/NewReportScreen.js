import Page from '../../components/layout/Page';

export default function NewReportScreen() {
  return <Page title="NewReport" />;
}
