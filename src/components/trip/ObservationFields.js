import { OBSERVATION_CATEGORIES } from '../../config/recording';
import ChoiceGroup from '../controls/ChoiceGroup';
import FormField from '../forms/FormField';
import TextField from '../forms/TextField';

/** The fields of a form that follows `observationSchema`. */
export default function ObservationFields({ control }) {
  return (
    <>
      <FormField
        as={ChoiceGroup}
        control={control}
        name="category"
        label="Kind"
        options={OBSERVATION_CATEGORIES}
      />
      <TextField control={control} name="text" label="Note (optional)" multiline />
    </>
  );
}
