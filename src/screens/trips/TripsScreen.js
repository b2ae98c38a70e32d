import Page from '../../components/layout/Page';

export default function TripsScreen() {
  return <Page title="Trips" />;
}
