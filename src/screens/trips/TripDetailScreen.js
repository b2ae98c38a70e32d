import Page from '../../components/layout/Page';

export default function TripDetailScreen() {
  return <Page title="TripDetail" />;
}
