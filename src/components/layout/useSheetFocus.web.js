import { useEffect, useRef } from 'react';

let lastFocused = null;
// A control loses the focus as its page goes out of reach, before the sheet can ask which it was.
document.addEventListener('focusin', (event) => (lastFocused = event.target));

/** A ref for a sheet's title, which takes the focus and gives it back at the end. Escape closes the sheet. */
export function useSheetFocus(onEscape) {
  const title = useRef(null);

  useEffect(() => {
    const opener = lastFocused;
    title.current.tabIndex = -1;
    title.current.style.outline = 'none';
    title.current.focus();
    return () => requestAnimationFrame(() => opener?.focus());
  }, []);

  useEffect(() => {
    const closeOnEscape = (event) => event.key === 'Escape' && onEscape?.();
    document.addEventListener('keyup', closeOnEscape);
    return () => document.removeEventListener('keyup', closeOnEscape);
  }, [onEscape]);

  return title;
}
