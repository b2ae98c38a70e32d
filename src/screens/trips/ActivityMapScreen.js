import Page from '../../components/layout/Page';

export default function ActivityMapScreen() {
  return <Page title="ActivityMap" />;
}
