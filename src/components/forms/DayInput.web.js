import { useEffect, useRef } from 'react';
import { useLook } from '../../context/LookContext';
import { fieldBox, fieldText } from './fieldStyle';

// The browser gives a half-typed date as empty. No schema takes this for a day, so the form objects to it.
const HALF_TYPED = 'half typed';

export default function DayInput({ label, value, onChange, hasError }) {
  const look = useLook();
  const input = useRef(null);
  useEffect(() => {
    if (value === null) input.current.value = '';
  }, [value]);

  function report({ target }) {
    const day = target.validity.badInput ? HALF_TYPED : target.value || null;
    if (day !== value) onChange(day);
  }

  return (
    <input
      ref={input}
      type="date"
      aria-label={label}
      aria-invalid={hasError}
      max="9999-12-31"
      value={value === HALF_TYPED ? '' : (value ?? '')}
      onChange={report}
      onBlur={report}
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
