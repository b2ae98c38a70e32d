import Page from '../../components/layout/Page';

export default function SoundsScreen() {
  return <Page title="Sounds" />;
}
