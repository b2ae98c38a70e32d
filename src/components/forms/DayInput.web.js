import { useLook } from '../../context/LookContext';
import { fieldBox, fieldText } from './fieldStyle';

export default function DayInput({ label, value, onChange, hasError }) {
  const look = useLook();
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={hasError}
      max="9999-12-31"
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        ...fieldBox(look, hasError),
        ...fieldText(look),
        flex: 1,
        minWidth: 0,
        padding: '0 14px',
        boxSizing: 'border-box',
        borderStyle: 'solid',
        colorScheme: look.isDark ? 'dark' : 'light',
      }}
    />
  );
}
