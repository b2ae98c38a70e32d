import FormPage from '../../components/forms/FormPage';
import TripTextFields from '../../components/trip/TripTextFields';
import { tripTextSchema } from '../../logic/records/trip';
import { editTrip } from '../../services/trips';

export default function TripEditScreen({ route }) {
  const { tripId, title, notes } = route.params;
  return (
    <FormPage
      title="Edit trip"
      schema={tripTextSchema}
      values={{ title, notes }}
      onSave={(text) => editTrip(tripId, text)}
    >
      {(control) => <TripTextFields control={control} />}
    </FormPage>
  );
}
