import { useController } from 'react-hook-form';

/** Binds any control that takes `value`, `onChange` and `error` to a form: `<FormField as={DayPicker} ... />`. */
export default function FormField({ as: Control, control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Control value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />
  );
}
