import TextField from '../forms/TextField';

/** The fields of a form that follows `tripTextSchema`. */
export default function TripTextFields({ control }) {
  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <TextField control={control} name="notes" label="Notes" multiline />
    </>
  );
}
