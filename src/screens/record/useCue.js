import { useEffect, useState } from 'react';
import { onCue } from '../../services/audio/sounds';

const SHOWN_FOR_MS = 8000;

/** The newest cue while it is fresh, and a way to show one of the screen's own. */
export function useCue() {
  const [cue, setCue] = useState(null);
  useEffect(() => onCue(setCue), []);
  useEffect(() => {
    const timer = cue && setTimeout(() => setCue(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [cue]);
  return [cue, setCue];
}
