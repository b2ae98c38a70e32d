import Page from '../../components/layout/Page';

export default function DisclaimerScreen() {
  return <Page title="Disclaimer" />;
}
