import FormPage from '../../components/forms/FormPage';
import ObservationFields from '../../components/trip/ObservationFields';
import { observationSchema } from '../../logic/records/trip';
import { deleteObservation, editObservation } from '../../services/trips';

export default function TripObservationScreen({ route }) {
  const { id, category, text } = route.params;
  return (
    <FormPage
      title="Edit observation"
      schema={observationSchema}
      values={{ category, text }}
      onSave={(fields) => editObservation(id, fields)}
      deletion={{
        label: 'Delete observation',
        title: 'Delete this observation?',
        onDelete: () => deleteObservation(id),
      }}
    >
      {(control) => <ObservationFields control={control} />}
    </FormPage>
  );
}
