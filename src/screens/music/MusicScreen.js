import Page from '../../components/layout/Page';

export default function MusicScreen() {
  return <Page title="Music" />;
}
