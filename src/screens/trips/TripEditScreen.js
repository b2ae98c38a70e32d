import Page from '../../components/layout/Page';

export default function TripEditScreen() {
  return <Page title="TripEdit" />;
}
