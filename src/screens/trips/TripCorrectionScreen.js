import { useCallback, useEffect, useState } from 'react';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import { readRecording } from '../../services/corrections';
import TripCorrectionForm from './TripCorrectionForm';

// Not a query of the store, which would keep a whole trip's rows and read them again after every write.
function useRecording(tripId) {
  const [outcome, setOutcome] = useState({});
  const refetch = useCallback(() => {
    readRecording(tripId).then(
      (data) => setOutcome({ data }),
      (error) => setOutcome({ error }),
    );
  }, [tripId]);
  useEffect(refetch, [refetch]);
  return { ...outcome, refetch };
}

export default function TripCorrectionScreen({ navigation, route }) {
  const query = useRecording(route.params.tripId);
  const page = { title: 'Correct this trip', onBack: () => navigation.goBack() };
  if (query.data) return <TripCorrectionForm recording={query.data} page={page} />;
  return (
    <Page {...page}>
      <Loaded query={query} />
    </Page>
  );
}
