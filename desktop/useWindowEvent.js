import { useEffect, useEffectEvent } from 'react';

export function useWindowEvent(type, listener) {
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const listen = (event) => onEvent(event);
    // On the way down, because text fields and buttons stop some events from coming back up.
    window.addEventListener(type, listen, true);
    return () => window.removeEventListener(type, listen, true);
  }, [type]);
}
