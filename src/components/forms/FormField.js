import { useController } from 'react-hook-form';

/**
 * Binds any control that takes `value`, `onChange` and `error` to a form: `<FormField as={DayPicker} ... />`.
 * `mends` names another field whose error a change to this one can mend.
 */
export default function FormField({ as: Control, control, name, mends, ...props }) {
  const { field, fieldState } = useController({ control, name, rules: { deps: mends } });
  return (
    <Control value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />
  );
}
