import { useEffect, useRef } from 'react';

let lastFocused = null;
// A control loses the focus as its page goes out of reach, before the sheet can ask which it was.
document.addEventListener('focusin', (event) => (lastFocused = event.target));

const MAX_FRAMES_TO_WAIT = 30;

// The page comes back within reach a render after its sheet has gone, which can take more than a frame.
function focusOnceInReach(element, framesLeft = MAX_FRAMES_TO_WAIT) {
  requestAnimationFrame(() => {
    if (!element?.closest('[inert]')) element?.focus();
    else if (framesLeft > 0) focusOnceInReach(element, framesLeft - 1);
  });
}

/** A ref for a sheet's title, which takes the focus and gives it back at the end. Escape closes the sheet. */
export function useSheetFocus(onEscape) {
  const title = useRef(null);

  useEffect(() => {
    const opener = lastFocused;
    title.current.tabIndex = -1;
    title.current.style.outline = 'none';
    title.current.focus();
    return () => focusOnceInReach(opener);
  }, []);

  useEffect(() => {
    const closeOnEscape = (event) => event.key === 'Escape' && onEscape?.();
    document.addEventListener('keyup', closeOnEscape);
    return () => document.removeEventListener('keyup', closeOnEscape);
  }, [onEscape]);

  return title;
}
