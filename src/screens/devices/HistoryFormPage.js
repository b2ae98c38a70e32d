import FormPage from '../../components/forms/FormPage';
import { useToday } from './useToday';

/** Adds to a device's `history`, or edits and deletes an `entry` of it. `noun` is what an entry is called. */
export default function HistoryFormPage({ noun, history, deviceId, entry, schemaOn, valuesOf, children }) {
  const today = useToday();
  const deletion = entry && {
    label: `Delete ${noun}`,
    title: `Delete this ${noun}?`,
    onDelete: () => history.remove(entry.id),
  };
  return (
    <FormPage
      title={`${entry ? 'Edit' : 'New'} ${noun}`}
      schema={schemaOn(today)}
      values={valuesOf(entry ?? { day: today })}
      onSave={(fields) => (entry ? history.edit(entry.id, fields) : history.add(deviceId, fields))}
      deletion={deletion}
    >
      {children}
    </FormPage>
  );
}
